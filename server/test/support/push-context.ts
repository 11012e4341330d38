import { type INestApplicationContext, type LoggerService, type LogLevel, Module } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { DataSource } from 'typeorm';
import { Clock } from '../../src/clock/clock.js';
import { loadServerConfig, ServerConfig } from '../../src/config/server-config.js';
import type { DatabaseConfig } from '../../src/database/database-config.js';
import { DatabaseModule } from '../../src/database/database.module.js';
import { PushService } from '../../src/push/push-service.js';
import { PushModule } from '../../src/push/push.module.js';
import { type SummaryContent, SummaryEntity } from '../../src/summaries/summary.entity.js';

interface PushContextOptions {
  database: DatabaseConfig;
  isPipelineEnabled: boolean;
  clock: Clock;
  pushService: PushService;
  logger: LoggerService | LogLevel[];
}

@Module({ imports: [DatabaseModule, PushModule] })
class PushContextModule {}

/** Starts the push module without HTTP or the pipeline. Contexts on one database act as replicas. */
export function createPushContext(options: PushContextOptions): Promise<INestApplicationContext> {
  const { database, isPipelineEnabled, clock, pushService, logger } = options;
  const config = { ...loadServerConfig({ DATABASE_URL: database.url }), database, isPipelineEnabled };
  const providers = [
    { provide: ServerConfig, useValue: config },
    { provide: Clock, useValue: clock },
    { provide: PushService, useValue: pushService },
  ];
  return NestFactory.createApplicationContext(
    { module: PushContextModule, global: true, providers, exports: providers },
    { logger, abortOnError: false },
  );
}

/** Inserts or replaces the ready summary of an order that has a text. */
export async function saveReadySummary(
  dataSource: DataSource,
  documentNumber: string,
  { impactScore = 5, topics = ['trade'] }: Partial<SummaryContent> = {},
): Promise<void> {
  await dataSource.manager.save(SummaryEntity, {
    documentNumber,
    content: {
      sentences: [{ text: 'Every harbor gets new signs.', sourceSpans: [] }],
      provisions: [],
      impactScore,
      impactRationale: 'It applies to every harbor.',
      topics,
      affectedGroups: [],
    },
    model: 'test-model',
    promptVersion: 1,
    attemptCount: 1,
    generatedAt: new Date(),
  });
}
