import { expect, onTestFinished, test, vi } from 'vitest';
import { createBreakingApp } from '../support/breaking-app.js';
import { createDatedRecord, createRecord } from '../support/federal-register-records.js';
import { stallResponse } from '../support/federal-register-server.js';
import { createTestApp } from '../support/test-app.js';

const OLDEST_TITLE = 'Counting Lighthouses';
const OLDER_RECORDS = [
  createDatedRecord(90001, '2020-01-06', { title: OLDEST_TITLE }),
  createDatedRecord(90002, '2025-01-06'),
];

/** Each function resolves when the backfill has stalled on the oldest order. */
function stallTextBackfill({ upstream }) {
  return new Promise((resolve) => upstream.overrides.set('2030-90001.xml', resolve));
}

function stallSummaryBackfill({ adapters: { languageModel } }) {
  const requestCompletion = languageModel.requestCompletion.bind(languageModel);
  const stalledCompletion = new Promise((resolve) => onTestFinished(() => resolve({ outcome: 'truncated' })));
  return new Promise<void>((resolve) => {
    vi.spyOn(languageModel, 'requestCompletion').mockImplementation((messages) => {
      if (!JSON.stringify(messages).includes(OLDEST_TITLE)) return requestCompletion(messages);
      resolve();
      return stalledCompletion;
    });
  });
}

async function startStalledBackfill(testApp, stallBackfill, records = OLDER_RECORDS) {
  testApp.upstream.records = [...records];
  await Promise.race([stallBackfill(testApp), testApp.runPipeline('complete')]);
}

test.each([
  ['text', stallTextBackfill],
  ['summary', stallSummaryBackfill],
])('a poll takes a new order through every stage during a %s backfill', async (_name, stallBackfill) => {
  const testApp = await createBreakingApp();
  await startStalledBackfill(testApp, stallBackfill);
  testApp.upstream.records.push(createRecord(90003));
  testApp.upstream.texts.set('2030-90003', ['Section 1. Executive Order 90001 is hereby revoked.']);

  await testApp.runPipeline('recent');

  expect(testApp.listAlertedOrders()).toEqual(['2030-90003']);
  expect(await testApp.getOrder('2030-90001')).toMatchObject({
    legalStatus: 'revoked',
    summary: { status: 'pending' },
  });
});

test('a new order does not wait for the summary of another recent order', async () => {
  const testApp = await createBreakingApp();
  await startStalledBackfill(testApp, stallSummaryBackfill, [createRecord(90001, { title: OLDEST_TITLE })]);
  testApp.upstream.records.push(createRecord(90002));

  await testApp.runPipeline('recent');

  expect(testApp.listAlertedOrders()).toEqual(['2030-90002']);
});

test('two replicas download, summarize and alert each order once', async () => {
  const first = await createBreakingApp();
  const second = await createTestApp({ config: first.config, adapters: first.adapters });
  const requestCompletion = vi.spyOn(first.adapters.languageModel, 'requestCompletion');
  first.upstream.records = [...OLDER_RECORDS, createRecord(90003)];

  await Promise.all([first.runPipeline(), second.runPipeline()]);

  expect(first.upstream.listRequestedTexts()).toHaveLength(3);
  expect(requestCompletion).toHaveBeenCalledTimes(3);
  expect(first.listAlertedOrders()).toEqual(['2030-90003']);
});

test('a backfill in one schema does not block the backfill in another', async () => {
  await startStalledBackfill(await createTestApp(), stallTextBackfill);
  const { upstream, runPipeline } = await createTestApp();
  upstream.records = OLDER_RECORDS;

  expect((await runPipeline()).downloadedTextCount).toBe(2);
});

test('shutdown aborts an active run and one that waits for its lock', async () => {
  const { app, upstream, runPipeline } = await createTestApp();
  upstream.overrides.set('records', stallResponse);
  const runs = Promise.allSettled([runPipeline(), runPipeline()]);
  await expect.poll(() => upstream.requests).toHaveLength(1);

  await app.close();

  expect((await runs).map(({ reason }) => reason.name)).toEqual(['AbortError', 'AbortError']);
});
