import { Logger } from '@nestjs/common';
import PgBoss from 'pg-boss';
import { expect, onTestFinished, test, vi } from 'vitest';
import { handleUnhandledRejection } from '../../src/job-queue/unhandled-rejection.js';
import { startServer } from '../../src/start-server.js';
import { startDatabaseProxy } from '../support/database-proxy.js';
import { createTestApp } from '../support/test-app.js';

test('the server survives a database outage at the moment a job completes', async () => {
  const { config, adapters } = await createTestApp();
  const proxy = await startDatabaseProxy(config.database);
  const app = await startServer({ ...config, database: proxy.database }, adapters);
  onTestFinished(async () => {
    await app.close();
    process.off('unhandledRejection', handleUnhandledRejection);
  });
  const logError = vi.spyOn(Logger.prototype, 'error');
  const jobQueue = app.get(PgBoss);
  await jobQueue.createQueue('example');
  await jobQueue.send('example', {});

  await jobQueue.work('example', async () => proxy.disconnect());

  await expect
    .poll(() => logError)
    .toHaveBeenCalledWith(expect.stringContaining('A background query failed'));
});

test('a rejection that is not a connection error is rethrown', () => {
  const error = new TypeError('Unexpected');

  expect(() => handleUnhandledRejection(error)).toThrow(error);
});
