import { expect, test } from 'vitest';
import { createBreakingApp } from '../support/breaking-app.js';
import { startDatabaseProxy } from '../support/database-proxy.js';
import { createTestApp } from '../support/test-app.js';
import { getUndisturbedData, publishScenario, readAllData } from './fault-scenario.js';

// To PostgreSQL, a killed process is one whose connections all close at once and never return.
test.each([
  ['importing records', /INSERT INTO "orders"/],
  ['storing a recent text', /INSERT INTO "order_texts"/],
  ['storing key dates', /INSERT INTO "?key_dates/],
  ['extracting relations', /INSERT INTO "text_relations"/],
  ['storing relations', /INSERT INTO "?relations/],
  ['storing a recent summary', /INSERT INTO "summaries"/],
  ['enqueuing an alert', /INSERT INTO "?alert_decisions/],
  ['backfilling texts', /INSERT INTO "order_texts".*2030-90001/s],
  ['storing embeddings', /INSERT INTO "?embeddings/],
  ['backfilling summaries', /INSERT INTO "summaries".*2030-90001/s],
])('the next poll completes a run that was killed while %s', async (_stage, lastStatement) => {
  const survivor = await createBreakingApp();
  const proxy = await startDatabaseProxy(survivor.config.database);
  const killed = await createTestApp({ config: { database: proxy.database }, adapters: survivor.adapters });
  publishScenario(survivor.upstream);
  proxy.disconnectAfter(lastStatement);
  await expect(killed.runPipeline()).rejects.toThrow();

  await survivor.runPipeline('recent');

  expect(await readAllData(survivor)).toEqual(await getUndisturbedData());
  expect(survivor.listAlertedOrders()).toEqual(['2030-90003']);
});
