import { describe, expect, test } from 'vitest';
import { createBreakingApp } from '../support/breaking-app.js';
import { createRecord } from '../support/federal-register-records.js';
import { respondWithStatus, stallResponse, truncateResponse } from '../support/federal-register-server.js';
import { createUpstreamClient } from '../support/test-upstream.js';
import { getUndisturbedData, publishScenario, readAllData } from './fault-scenario.js';

const TEXT_FAULTS = [
  ['status 429', respondWithStatus(429)],
  ['status 500', respondWithStatus(500)],
  ['a hang', stallResponse],
  ['a truncated body', truncateResponse],
];
const repeatPage = (response, url) =>
  response.end(JSON.stringify({ results: [createRecord(90009)], next_page_url: url }));
const RECORD_FAULTS = [...TEXT_FAULTS, ['a paging loop', repeatPage]];

/** Runs the pipeline once with the fault, in a replica whose request timeout is short. */
async function runWithFault({ config, adapters, upstream }, resource, responder) {
  const federalRegisterClient = createUpstreamClient(upstream, { timeoutMs: 2000 });
  const replica = await createBreakingApp({ config, adapters: { ...adapters, federalRegisterClient } });
  upstream.overrides.set(resource, responder);
  expect((await replica.runPipeline()).isUpstreamAvailable).toBe(false);
  upstream.overrides.clear();
}

describe.each([
  ['records', RECORD_FAULTS],
  ['.xml', TEXT_FAULTS],
])('requests for %s', (resource, faults) => {
  test.each(faults)('the run after %s gives the data of an undisturbed run', async (_name, responder) => {
    const testApp = await createBreakingApp();
    publishScenario(testApp.upstream);
    await runWithFault(testApp, resource, responder);

    await testApp.runPipeline();

    expect(await readAllData(testApp)).toEqual(await getUndisturbedData());
  });
});

test.each(RECORD_FAULTS)('%s changes nothing that is stored', async (_name, responder) => {
  const testApp = await createBreakingApp();
  publishScenario(testApp.upstream);
  await testApp.runPipeline();
  const before = await testApp.syncOrders();

  await runWithFault(testApp, 'records', responder);

  expect(await testApp.syncOrders()).toEqual(before);
});
