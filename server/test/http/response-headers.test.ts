import { expect, test } from 'vitest';
import { createAppWithOrders, createNumberedOrders } from '../orders/order-fixtures.js';

test.each(['/orders', '/orders/2030-90001'])('GET %s gets 304 until the order changes', async (path) => {
  const { api, updateOrder } = await createAppWithOrders({});
  const { etag } = (await api.get(path)).headers;
  const getStatus = async () => (await api.get(path).set('if-none-match', etag)).status;
  expect(await getStatus()).toBe(304);

  await updateOrder('2030-90001', { title: 'Changed' });

  expect(await getStatus()).toBe(200);
});

test.each([
  ['/orders', 'public, max-age=0, s-maxage=30'],
  ['/orders/2030-90001', 'public, max-age=0, s-maxage=30'],
  ['/orders/2030-00000', 'no-store'],
])('GET %s has Cache-Control %s', async (path, expected) => {
  const { api } = await createAppWithOrders({});

  expect((await api.get(path)).headers['cache-control']).toBe(expected);
});

test.each([
  ['gzip', 'gzip'],
  ['gzip, deflate, br', 'br'],
])('Accept-Encoding "%s" gets a page in %s', async (acceptedEncodings, encoding) => {
  const { api } = await createAppWithOrders(...createNumberedOrders(3));

  const { headers } = await api.get('/orders').set('accept-encoding', acceptedEncodings);

  expect(headers).toMatchObject({ 'content-encoding': encoding, vary: 'accept-encoding' });
});

test('a response has security headers and does not name the framework', async () => {
  const { api } = await createAppWithOrders();

  const { headers } = await api.get('/orders');

  expect(headers['x-content-type-options']).toBe('nosniff');
  expect(headers).not.toHaveProperty('x-powered-by');
});

test('a browser on another origin passes the preflight check', async () => {
  const { api } = await createAppWithOrders();

  const { headers } = await api
    .options('/push/register')
    .set({ origin: 'http://localhost:8081', 'access-control-request-method': 'POST' });

  expect(headers).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-methods': 'GET, POST, DELETE',
  });
});
