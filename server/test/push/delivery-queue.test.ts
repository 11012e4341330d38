import { expect, onTestFinished, test } from 'vitest';
import { FakePushService } from '../../dev/fake-push-service.js';
import { SystemClock } from '../../src/clock/clock.js';
import { createPushContext } from '../support/push-context.js';
import { createTestDatabase } from '../support/test-database.js';

test('several replicas can start together on a new database', async () => {
  const { config: database } = await createTestDatabase();
  const adapters = { clock: new SystemClock(), pushService: new FakePushService() };
  async function startReplica() {
    const replica = await createPushContext({ ...adapters, database, isPipelineEnabled: true, logger: [] });
    onTestFinished(() => replica.close());
  }

  const results = await Promise.allSettled([startReplica(), startReplica(), startReplica()]);

  expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
});
