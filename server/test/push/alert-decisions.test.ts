import { randomUUID } from 'node:crypto';
import PgBoss from 'pg-boss';
import { expect, test, vi } from 'vitest';
import { OrderTextEntity } from '../../src/order-text/order-text.entity.js';
import { AlertsService } from '../../src/push/alerts.service.js';
import { InstallEntity } from '../../src/push/install.entity.js';
import { SummaryEntity } from '../../src/summaries/summary.entity.js';
import { insertOrder } from '../support/stored-orders.js';
import { createAlertFixture } from './alert-fixture.js';

test.each([
  [3, 0],
  [4, 1],
  [5, 1],
])('impact score %i sends %i alerts', async (impactScore, expectedCount) => {
  const { saveSummary, enqueueAlerts, getSentTokens } = await createAlertFixture();
  await saveSummary({ impactScore });

  await enqueueAlerts();

  expect(getSentTokens()).toHaveLength(expectedCount);
});

test.each([
  [-1, 0],
  [0, 1],
  [71.99, 1],
  [72, 0],
])('a summary first seen %s hours after publication enqueues %i alerts', async (hours, expectedCount) => {
  const { clock, saveSummary, enqueueAlerts } = await createAlertFixture();
  clock.hoursSincePublication = hours;
  await saveSummary();

  expect(await enqueueAlerts()).toBe(expectedCount);
});

test('an alert goes to the installs that follow one of its topics or no topic', async () => {
  const { dataSource, saveSummary, enqueueAlerts, getSentTokens } = await createAlertFixture([]);
  await dataSource.manager.insert(InstallEntity, [
    { installId: randomUUID(), token: 'both-topics', topics: ['economy', 'trade'] },
    { installId: randomUUID(), token: 'no-topic', topics: [] },
    { installId: randomUUID(), token: 'one-topic', topics: ['health', 'trade'] },
    { installId: randomUUID(), token: 'other-topic', topics: ['health'] },
  ]);
  await saveSummary({ topics: ['trade', 'economy'] });

  await enqueueAlerts();

  expect(getSentTokens()).toEqual(['both-topics', 'no-topic', 'one-topic']);
});

test('an order alerts when a failed summary becomes ready', async () => {
  const { dataSource, documentNumber, saveSummary, enqueueAlerts } = await createAlertFixture();
  await saveSummary();
  await dataSource.manager.update(SummaryEntity, { documentNumber }, { content: null });
  await enqueueAlerts();

  await saveSummary();

  expect(await enqueueAlerts()).toBe(1);
});

test('a regeneration that raises the score sends nothing', async () => {
  const { saveSummary, enqueueAlerts, getSentTokens } = await createAlertFixture();
  await saveSummary({ impactScore: 3 });
  await enqueueAlerts();

  await saveSummary({ impactScore: 5 });
  await enqueueAlerts();

  expect(getSentTokens()).toEqual([]);
});

test('the summary of a republished text sends no second alert', async () => {
  const { dataSource, documentNumber, saveSummary, enqueueAlerts, getSentTokens } =
    await createAlertFixture();
  await saveSummary();
  await enqueueAlerts();

  await dataSource.manager.delete(OrderTextEntity, { documentNumber });
  await insertOrder(dataSource, {
    documentNumber,
    paragraphTexts: ['Every harbor shall post larger signs.'],
  });
  await saveSummary();
  await enqueueAlerts();

  expect(getSentTokens()).toEqual(['token-1']);
});

test('an install that registers after the decision gets no alert', async () => {
  const { dataSource, saveSummary, enqueueAlerts, getSentTokens } = await createAlertFixture([]);
  await saveSummary();
  await enqueueAlerts();

  await dataSource.manager.insert(InstallEntity, { installId: randomUUID(), token: 'token-1', topics: [] });
  await enqueueAlerts();

  expect(getSentTokens()).toEqual([]);
});

test('only one of two concurrent replicas enqueues the alert', async () => {
  const { startReplica, saveSummary, enqueueAlerts } = await createAlertFixture();
  const replica = await startReplica();
  await saveSummary();

  const alertCounts = await Promise.all([
    enqueueAlerts(),
    replica.get(AlertsService).enqueueBreakingAlerts(),
  ]);

  expect(alertCounts.sort()).toEqual([0, 1]);
});

test('a failure to enqueue rolls the decision back, so the next call sends the alert', async () => {
  const { context, saveSummary, enqueueAlerts, getSentTokens } = await createAlertFixture();
  vi.spyOn(context.get(PgBoss), 'insert').mockRejectedValueOnce(new Error('Connection lost'));
  await saveSummary();
  await expect(enqueueAlerts()).rejects.toThrow('Connection lost');

  await enqueueAlerts();

  expect(getSentTokens()).toEqual(['token-1']);
});
