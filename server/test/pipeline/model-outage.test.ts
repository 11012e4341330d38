import { expect, test, vi } from 'vitest';
import { ModelUnavailableError } from '../../src/summaries/language-model.js';
import { createDatedRecord, createRecord } from '../support/federal-register-records.js';
import { createTestApp } from '../support/test-app.js';

const RECORDS = [
  createDatedRecord(90001, '2020-01-06'),
  createRecord(90002),
  createRecord(90003, { disposition_notes: 'Revokes: EO 90001' }),
];

async function runDuringOutage() {
  const testApp = await createTestApp();
  const error = new ModelUnavailableError('Connection refused');
  testApp.upstream.records = RECORDS;
  vi.spyOn(testApp.adapters.languageModel, 'requestCompletion').mockRejectedValue(error);
  vi.spyOn(testApp.adapters.embeddingModel, 'embedTexts').mockRejectedValue(error);
  await testApp.runPipeline();
  return testApp;
}

test('a model outage ends summarizing after one request', async () => {
  const { adapters } = await runDuringOutage();

  expect(adapters.languageModel.requestCompletion).toHaveBeenCalledOnce();
});

test('every step that needs no model completes during an outage', async () => {
  const { getOrder } = await runDuringOutage();

  expect(await getOrder('2030-90001')).toMatchObject({
    legalStatus: 'revoked',
    keyDates: [{ date: '2020-02-05' }],
    summary: { status: 'pending' },
  });
});

test('the next poll summarizes every pending order', async () => {
  const { runPipeline } = await runDuringOutage();
  vi.restoreAllMocks();

  expect((await runPipeline('recent')).readySummaryCount).toBe(3);
});

test('an unexpected error for one order does not block the summaries of the others', async () => {
  const { upstream, adapters, runPipeline } = await createTestApp();
  upstream.records = RECORDS;
  vi.spyOn(adapters.languageModel, 'requestCompletion').mockRejectedValueOnce(new TypeError('Unexpected'));

  expect((await runPipeline()).readySummaryCount).toBe(2);
});
