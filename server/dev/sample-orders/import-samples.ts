import { NestFactory } from '@nestjs/core';
import type { Adapters } from '../../src/adapters.module.js';
import { AppModule } from '../../src/app.module.js';
import type { ServerConfig } from '../../src/config/server-config.js';
import { PipelineService } from '../../src/pipeline/pipeline.service.js';
import { dropSchema, migrateSchema } from '../local-database.js';

/**
 * Recreates the schema, whose dates are relative to an earlier start, and fills it with one pipeline run.
 * Turns off Nest's global logger, which would warn about the samples that are pending or failed on purpose.
 */
export async function importSamples(config: ServerConfig, adapters: Adapters): Promise<void> {
  await dropSchema(config.database);
  await migrateSchema(config.database);

  const appModule = AppModule.forRoot(config, adapters);
  const context = await NestFactory.createApplicationContext(appModule, {
    logger: false,
    abortOnError: false,
  });
  try {
    await context.get(PipelineService).runPipeline('complete');
  } finally {
    await context.close();
  }
}
