import { expect, test } from 'vitest';
import { buildSummaryReport } from '../../src/summaries/summary-report.js';
import { insertOrder } from '../support/stored-orders.js';
import { createSummariesService, REFUSAL } from './create-summaries-service.js';
import { buildCompletion } from './scripted-replies.js';

/** One valid, one repaired, one failed and two pending summaries. */
async function buildMixedReport() {
  const { dataSource, model, service } = await createSummariesService([90001, 90002, 90003, 90004]);
  await insertOrder(dataSource, { eoNumber: 90005 });
  const summary = [{ citations: [2], text: 'Old signs must go.' }];
  model.requestCompletion
    .mockResolvedValueOnce(REFUSAL)
    .mockResolvedValueOnce({ outcome: 'truncated' })
    .mockResolvedValueOnce(buildCompletion({ summary, impactScore: 1, affectedGroups: ['workers'] }));
  for (const documentNumber of ['2030-90001', '2030-90002', '2030-90003'])
    await service.summarizeOrder(documentNumber);
  return buildSummaryReport(dataSource.manager);
}

test.each([
  ['each status', /Ready +2\n +Failed +1\n +Pending +2 \(1 without text\)/],
  ['first-attempt validity', /Valid at the first attempt +1 \(33%\)/],
  ['the reading grade', /Flesch-Kincaid grade +median 0\.0, 90th percentile 1\.9, maximum 2\.3/],
  ['scores', /1 +1 \(50%\)\n +2 +0\n +3 +1 \(50%\)/],
  ['topics', /Infrastructure +2 \(100%\)/],
  ['groups', /Workers +1 \(50%\)/],
])('the report covers %s', async (_subject, expected) => {
  expect(await buildMixedReport()).toMatch(expected);
});

test('the report of an empty database has no reading grade', async () => {
  const { dataSource } = await createSummariesService([]);

  expect(await buildSummaryReport(dataSource.manager)).toMatch(/Flesch-Kincaid grade +none/);
});
