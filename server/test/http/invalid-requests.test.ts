import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createAppWithOrders, createNumberedOrders } from '../orders/order-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const PROPERTY_OPTIONS = { seed: 2030, numRuns: 200 };
const EDGE_VALUES = [
  '\0',
  '\ud800',
  '',
  '-1',
  '1e309',
  '2147483648',
  '0000-01-01',
  '0001-01-01',
  '0000-01-01T00:00:00Z',
  '0001-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  '2030-02-30T00:00:00Z',
];

const encodeJson = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
const jsonValue = fc.oneof(fc.constantFrom(...EDGE_VALUES, 2 ** 31), fc.jsonValue({ stringUnit: 'binary' }));
const urlComponent = fc.oneof(
  fc.constantFrom('%', '%FF', '%E0%A4%A', '%00', '..%2F..', '__proto__'),
  fc
    .oneof(fc.constantFrom(...EDGE_VALUES), fc.string({ unit: 'binary' }))
    .map((text) => encodeURIComponent(text.toWellFormed())),
);

test.each([
  ['since', 'since=yesterday'],
  ['since', 'since=2030-03-06'],
  ['since', 'since=0000-01-01T00:00:00Z'],
  ['since', 'since=2030-03-06T00:00:00Z&since=2030-03-07T00:00:00Z'],
  ['limit', 'limit=0'],
  ['limit', 'limit=501'],
  ['limit', 'limit=1.5'],
  ['cursor', 'cursor=%00'],
  ['cursor', `cursor=${encodeJson({ after: 1 })}`],
])('the 400 names %s for ?%s', async (parameter, query) => {
  const { api } = await createTestApp();

  const { body } = await api.get(`/orders?${query}`).expect(400);

  expect(body.message).toEqual([expect.stringMatching(`^${parameter}: `)]);
});

test.each(['2030-00000', '%00'])('the unknown id %s gets 404', async (id) => {
  const { api } = await createTestApp();

  expect((await api.get(`/orders/${id}`)).status).toBe(404);
});

test('no path or query gets a server error', async () => {
  const { api } = await createTestApp();
  const name = fc.constantFrom('since', 'cursor', 'limit', 'since[]', 'limit[a]', '__proto__');
  const query = fc.array(
    fc.tuple(name, urlComponent).map((pair) => pair.join('=')),
    { maxLength: 3 },
  );
  const path = fc.oneof(
    query.map((pairs) => `/orders?${pairs.join('&')}`),
    urlComponent.map((id) => `/orders/${id}`),
  );

  await fc.assert(
    fc.asyncProperty(path, async (path) => {
      expect((await api.get(path)).status).toBeLessThan(500);
    }),
    PROPERTY_OPTIONS,
  );
});

test('no cursor with a forged field gets a server error', async () => {
  const { api } = await createAppWithOrders(...createNumberedOrders(2));
  const { nextCursor } = (await api.get('/orders?limit=1')).body;
  const cursor = JSON.parse(Buffer.from(nextCursor, 'base64url').toString());
  const field = fc.constantFrom('since', ...Object.keys(cursor), ...Object.keys(cursor.after));

  await fc.assert(
    fc.asyncProperty(field, jsonValue, async (field, value) => {
      const forgedCursor = encodeJson({
        ...cursor,
        after: { ...cursor.after, [field]: value },
        [field]: value,
      });
      expect((await api.get('/orders').query({ cursor: forgedCursor })).status).toBeLessThan(500);
    }),
    PROPERTY_OPTIONS,
  );
});

test('no body or header gets a server error', async () => {
  const { api } = await createTestApp({ config: { trustedProxyCount: 1 } });
  const body = fc.oneof(
    fc.string({ unit: 'binary' }),
    jsonValue.map((value) => JSON.stringify(value)),
    fc.constant('['.repeat(4000) + ']'.repeat(4000)),
  );
  const headers = fc.record(
    {
      'content-type': fc.constantFrom(
        'application/json',
        'application/json; charset=latin1',
        'text/plain',
        ';',
      ),
      'content-encoding': fc.constantFrom('gzip', 'br', 'unknown'),
      'x-forwarded-for': fc.string(),
    },
    { requiredKeys: ['content-type'] },
  );

  await fc.assert(
    fc.asyncProperty(body, headers, async (body, headers) => {
      expect((await api.post('/push/register').set(headers).send(body)).status).toBeLessThan(500);
    }),
    PROPERTY_OPTIONS,
  );
});
