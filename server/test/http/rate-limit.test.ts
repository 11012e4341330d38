import { expect, test } from 'vitest';
import { createTestApp } from '../support/test-app.js';

/** Returns a client of an app whose limit the address 192.0.2.1 has reached. */
async function createLimitedApi(trustedProxyCount = 0) {
  const { api } = await createTestApp({ config: { rateLimitPerMinute: 1, trustedProxyCount } });
  await api.get('/orders').set('x-forwarded-for', '192.0.2.1').expect(200);
  return api;
}

test('a request over the limit gets 429 with Retry-After', async () => {
  const api = await createLimitedApi();

  const { headers } = await api.get('/orders/2030-90001').expect(429);

  expect(Number(headers['retry-after'])).toBeGreaterThan(0);
});

test.each([
  [0, '192.0.2.2', 429],
  [1, '192.0.2.2', 200],
  [1, '192.0.2.2, 192.0.2.1', 429],
])(
  'behind %i trusted proxies, X-Forwarded-For "%s" gets %i',
  async (proxyCount, forwardedFor, expectedStatus) => {
    const api = await createLimitedApi(proxyCount);

    expect((await api.get('/orders').set('x-forwarded-for', forwardedFor)).status).toBe(expectedStatus);
  },
);

test('the health check is not rate-limited', async () => {
  const api = await createLimitedApi();

  expect((await api.get('/health')).body).toMatchObject({ status: 'ok' });
});
