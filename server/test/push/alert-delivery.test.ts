import { expect, test, vi } from 'vitest';
import { AlertsService } from '../../src/push/alerts.service.js';
import { DeliveriesRepository } from '../../src/push/deliveries.repository.js';
import { DeliveryService } from '../../src/push/delivery.service.js';
import { InstallEntity } from '../../src/push/install.entity.js';
import { InstallsRepository } from '../../src/push/installs.repository.js';
import { PendingDeliveryEntity } from '../../src/push/pending-delivery.entity.js';
import { createAlertFixture, createTokens } from './alert-fixture.js';

const TEMPORARY_FAILURE = { outcome: 'temporary_failure', reason: 'FCM 503 UNAVAILABLE' };

async function createDeliveryFixture(tokens = ['token-1']) {
  const fixture = await createAlertFixture(tokens);
  await fixture.saveSummary();
  return { ...fixture, sendSpy: vi.spyOn(fixture.pushService, 'sendBreaking') };
}

test('the workers of two replicas send each install the alert once', async () => {
  const tokens = createTokens(2500);
  const { dataSource, startReplica, getSentTokens } = await createDeliveryFixture(tokens);
  const replica = await startReplica({ isPipelineEnabled: true });
  await startReplica({ isPipelineEnabled: true });

  await replica.get(AlertsService).enqueueBreakingAlerts();

  await expect.poll(() => dataSource.manager.count(PendingDeliveryEntity)).toBe(0);
  expect(getSentTokens()).toEqual(tokens);
});

test('a batch has at most 100 requests in flight', async () => {
  const { sendSpy, enqueueAlerts } = await createDeliveryFixture(createTokens(350));
  let activeCount = 0;
  let maxActiveCount = 0;
  sendSpy.mockImplementation(async () => {
    activeCount += 1;
    maxActiveCount = Math.max(maxActiveCount, activeCount);
    await new Promise(setImmediate);
    activeCount -= 1;
    return { outcome: 'sent' };
  });

  await enqueueAlerts();

  expect(maxActiveCount).toBe(100);
});

test('a retry sends only to the installs that had a temporary failure', async () => {
  const tokens = createTokens(3);
  const { sendSpy, enqueueAlerts, skipRetryDelay, getSentTokens } = await createDeliveryFixture(tokens);
  sendSpy.mockResolvedValueOnce(TEMPORARY_FAILURE);
  await enqueueAlerts();

  await skipRetryDelay();
  await enqueueAlerts();

  expect(getSentTokens()).toEqual(tokens);
});

test.each([
  [1, 10],
  [3, 40],
])('failure %i delays the retry by at least %i seconds', async (failureCount, expectedSeconds) => {
  const { sendSpy, enqueueAlerts, skipRetryDelay, findJobs } = await createDeliveryFixture();
  sendSpy.mockResolvedValue(TEMPORARY_FAILURE);

  for (let index = 0; index < failureCount; index += 1) {
    await skipRetryDelay();
    await enqueueAlerts();
  }

  const [job] = await findJobs();
  expect(job.start_after - job.started_on).toBeGreaterThanOrEqual(expectedSeconds * 1000);
});

test.each(['permanent_failure', 'rejected_token', 'invalid_token'])('%s is not retried', async (outcome) => {
  const { sendSpy, enqueueAlerts, skipRetryDelay } = await createDeliveryFixture();
  sendSpy.mockResolvedValue({ outcome });
  await enqueueAlerts();

  await skipRetryDelay();
  await enqueueAlerts();

  expect(sendSpy).toHaveBeenCalledOnce();
});

test('an invalid token removes its install', async () => {
  const { dataSource, sendSpy, enqueueAlerts } = await createDeliveryFixture(['invalid', 'valid']);
  sendSpy.mockImplementation(async (token) => ({ outcome: token === 'invalid' ? 'invalid_token' : 'sent' }));

  await enqueueAlerts();

  expect(await dataSource.manager.find(InstallEntity)).toMatchObject([{ token: 'valid' }]);
});

test('a channel that rejects every token removes no install', async () => {
  const { dataSource, sendSpy, enqueueAlerts } = await createDeliveryFixture(createTokens(5));
  sendSpy.mockResolvedValue({ outcome: 'rejected_token', reason: 'FCM 400 INVALID_ARGUMENT' });

  await enqueueAlerts();

  expect(await dataSource.manager.count(InstallEntity)).toBe(5);
});

test('an install that rotates its token during the request is kept', async () => {
  const { context, dataSource, installs, sendSpy, enqueueAlerts } = await createDeliveryFixture();
  sendSpy.mockImplementation(async () => {
    await context.get(InstallsRepository).saveInstall({ ...installs[0], token: 'rotated' });
    return { outcome: 'invalid_token' };
  });

  await enqueueAlerts();

  expect(await dataSource.manager.find(InstallEntity)).toMatchObject([{ token: 'rotated' }]);
});

test('a retry after the Breaking window sends nothing', async () => {
  const { context, documentNumber, clock, sendSpy, enqueueAlerts, getSentTokens } =
    await createDeliveryFixture();
  sendSpy.mockResolvedValueOnce(TEMPORARY_FAILURE);
  await enqueueAlerts();

  clock.hoursSincePublication = 72;
  await context.get(DeliveryService).deliverBatch({ documentNumber, batchIndex: 0 });

  expect(getSentTokens()).toEqual([]);
});

test.each([
  [71, 1],
  [72, 0],
])('%i hours after publication, %i failed deliveries remain stored', async (hours, expectedCount) => {
  const { dataSource, clock, sendSpy, enqueueAlerts } = await createDeliveryFixture();
  sendSpy.mockResolvedValue(TEMPORARY_FAILURE);
  await enqueueAlerts();

  clock.hoursSincePublication = hours;
  await enqueueAlerts();

  expect(await dataSource.manager.count(PendingDeliveryEntity)).toBe(expectedCount);
});

test('unregistering deletes the pending deliveries of the install', async () => {
  const { context, dataSource, installs, sendSpy, enqueueAlerts } = await createDeliveryFixture(
    createTokens(2),
  );
  sendSpy.mockResolvedValue(TEMPORARY_FAILURE);
  await enqueueAlerts();

  await context.get(InstallsRepository).deleteInstalls({ installId: installs[0].installId });

  expect(await dataSource.manager.find(PendingDeliveryEntity)).toMatchObject([
    { installId: installs[1].installId },
  ]);
});

test('a second worker on the same batch skips the deliveries in flight', async () => {
  const { context, documentNumber, sendSpy, enqueueAlerts } = await createDeliveryFixture();
  sendSpy.mockImplementationOnce(async () => {
    await Promise.allSettled([context.get(DeliveryService).deliverBatch({ documentNumber, batchIndex: 0 })]);
    return { outcome: 'sent' };
  });

  await enqueueAlerts();

  expect(sendSpy).toHaveBeenCalledOnce();
});

test('the deliveries of an interrupted worker are sent after their lease expires', async () => {
  const { dataSource, sendSpy, enqueueAlerts, skipRetryDelay, getSentTokens } = await createDeliveryFixture();
  sendSpy.mockRejectedValueOnce(new Error('Interrupted'));
  await enqueueAlerts();

  await dataSource.query(
    `UPDATE pending_deliveries SET "leaseExpiresAt" = "leaseExpiresAt" - interval '1 minute'`,
  );
  await skipRetryDelay();
  await enqueueAlerts();

  expect(getSentTokens()).toEqual(['token-1']);
});

test('a failed query puts no token or installId in the log or the job', async () => {
  const { context, dataSource, installs, logSpy, enqueueAlerts, findJobs } = await createDeliveryFixture();
  const [{ installId, token }] = installs;
  vi.spyOn(context.get(DeliveriesRepository), 'deleteDeliveries').mockImplementation(() =>
    dataSource.query('SELECT $1::text, $2::text, 1 / 0', [installId, token]),
  );

  await enqueueAlerts();

  const output = JSON.stringify([logSpy.mock.calls, await findJobs()]);
  expect(output).toContain('division by zero');
  expect(output).not.toContain(installId);
  expect(output).not.toContain(token);
});
