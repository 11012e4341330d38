import { randomUUID } from 'node:crypto';
import { onTestFinished, vi } from 'vitest';
import { FakePushService } from '../../dev/fake-push-service.js';
import { AlertsService } from '../../src/push/alerts.service.js';
import { InstallEntity } from '../../src/push/install.entity.js';
import { createPushContext, saveReadySummary } from '../support/push-context.js';
import { insertOrder } from '../support/stored-orders.js';
import { createTestDatabase } from '../support/test-database.js';

const PUBLISHED_AT = new Date('2030-03-06T11:00:00Z');

/** Starts the push module, without workers, on a database with one order that has a text but no summary. */
export async function createAlertFixture(tokens = ['token-1']) {
  const { config: database, dataSource } = await createTestDatabase();
  const { documentNumber } = await insertOrder(dataSource, {
    publishedAt: PUBLISHED_AT,
    paragraphTexts: ['Every harbor shall post new signs.'],
  });
  const installs = tokens.map((token) => ({ installId: randomUUID(), token, topics: [] }));
  await dataSource.manager.insert(InstallEntity, installs);

  const pushService = new FakePushService();
  const clock = {
    hoursSincePublication: 1,
    getNow: () => new Date(PUBLISHED_AT.getTime() + clock.hoursSincePublication * 3_600_000),
  };
  const logSpy = vi.fn();
  const logger = { log: logSpy, warn: logSpy, error: logSpy };
  const jobTable = `"${database.schema}_jobs".job`;

  async function startReplica({ isPipelineEnabled = false } = {}) {
    const replica = await createPushContext({ database, isPipelineEnabled, clock, pushService, logger });
    onTestFinished(() => replica.close());
    return replica;
  }
  const context = await startReplica();

  return {
    context,
    dataSource,
    documentNumber,
    installs,
    pushService,
    clock,
    logSpy,
    startReplica,
    saveSummary: (content = {}) => saveReadySummary(dataSource, documentNumber, content),
    /** Without workers, this also delivers every job that is due. */
    enqueueAlerts: () => context.get(AlertsService).enqueueBreakingAlerts(),
    getSentTokens: () => pushService.sentAlerts.map(({ token }) => token).sort(),
    skipRetryDelay: () => dataSource.query(`UPDATE ${jobTable} SET start_after = now()`),
    findJobs: () => dataSource.query(`SELECT * FROM ${jobTable}`),
  };
}

/** Returns `count` distinct tokens in sorted order. */
export function createTokens(count) {
  return Array.from({ length: count }, (_, index) => `token-${index}`).sort();
}
