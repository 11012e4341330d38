import { expect, test, vi } from 'vitest';
import { createBreakingApp } from '../support/breaking-app.js';
import { startDatabaseProxy } from '../support/database-proxy.js';
import { createTestDatabase } from '../support/test-database.js';
import { getUndisturbedData, publishScenario, readAllData } from './fault-scenario.js';

async function createProxiedApp() {
  const proxy = await startDatabaseProxy((await createTestDatabase()).config);
  return { proxy, ...(await createBreakingApp({ config: { database: proxy.database } })) };
}

test.each(['/orders', '/orders/2030-90001', '/health'])(
  'GET %s gets 503 while PostgreSQL is down',
  async (path) => {
    const { proxy, api } = await createProxiedApp();
    proxy.disconnect();

    // The first request meets a closed pooled connection, the second a refused new one.
    expect((await api.get(path)).status).toBe(503);
    expect((await api.get(path)).status).toBe(503);
  },
);

test('a request gets 503 when its connection is lost inside its transaction', async () => {
  const { proxy, api } = await createProxiedApp();
  proxy.disconnectAfter(/FROM "summaries"/);

  expect((await api.get('/orders')).status).toBe(503);
});

test('a failed health check does not reveal the address of the database', async () => {
  const { api, dataSource } = await createProxiedApp();
  vi.spyOn(dataSource, 'query').mockRejectedValue(new Error('connect ECONNREFUSED 192.0.2.7:5432'));

  expect((await api.get('/health').expect(503)).text).not.toContain('192.0.2.7');
});

test('the API recovers when PostgreSQL is back', async () => {
  const { proxy, api } = await createProxiedApp();
  proxy.disconnect();
  await api.get('/orders').expect(503);

  proxy.acceptConnections();

  expect((await api.get('/orders')).status).toBe(200);
});

test('the same process completes a run that a restart of PostgreSQL interrupted', async () => {
  const testApp = await createProxiedApp();
  const { proxy, upstream, runPipeline } = testApp;
  publishScenario(upstream);
  upstream.overrides.set('2030-90002.xml', proxy.disconnect);
  await expect(runPipeline()).rejects.toThrow();
  upstream.overrides.clear();
  proxy.acceptConnections();

  await runPipeline('recent');

  expect(await readAllData(testApp)).toEqual(await getUndisturbedData());
});
