import PgBoss from 'pg-boss';
import { expect, test } from 'vitest';
import { createTestApp } from '../support/test-app.js';
import { createTestDatabase } from '../support/test-database.js';

test('several replicas can start together on a new database', async () => {
  const { config: database } = await createTestDatabase();
  const startReplica = () => createTestApp({ config: { database, isPipelineEnabled: true } });

  const results = await Promise.allSettled([startReplica(), startReplica(), startReplica()]);

  expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
});

test('the job of a killed worker becomes due again after its timeout', async () => {
  const jobQueue = (await createTestApp()).app.get(PgBoss);
  await jobQueue.createQueue('example');
  const jobId = await jobQueue.send('example', {}, { expireInSeconds: 1 });

  await jobQueue.fetch('example');

  await expect.poll(() => jobQueue.getJobById('example', jobId)).toMatchObject({ state: 'retry' });
});
