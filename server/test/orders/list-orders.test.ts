import { expect, test, vi } from 'vitest';
import { orderPageSchema } from '../../src/orders/order.schema.js';
import { AFFECTED_GROUPS, TOPICS } from '../../src/summaries/taxonomy.js';
import { createAppWithOrders, createNumberedOrders } from './order-fixtures.js';

test('an empty database gives an empty last page with the taxonomy', async () => {
  const { api } = await createAppWithOrders();

  const { body } = await api.get('/orders').expect(200);

  expect(orderPageSchema.parse(body)).toMatchObject({
    orders: [],
    nextCursor: null,
    topics: TOPICS,
    affectedGroups: AFFECTED_GROUPS,
  });
});

test.each([1, 2, 100])(
  'pages of %i run by publication date, order number and document number',
  async (limit) => {
    const { syncOrders } = await createAppWithOrders(
      { documentNumber: 'A', eoNumber: 90002 },
      { documentNumber: 'B', eoNumber: 90001 },
      { documentNumber: 'C', eoNumber: null },
      { documentNumber: 'D', eoNumber: null },
      { documentNumber: 'E', eoNumber: 90009, publicationDate: '2030-03-05' },
      { documentNumber: 'F', eoNumber: null, publicationDate: '2030-03-07' },
    );

    const { orders } = await syncOrders({ limit });

    expect(orders.map((order) => order.documentNumber)).toEqual(['F', 'A', 'B', 'D', 'C', 'E']);
  },
);

test('the first page has 90 orders by default', async () => {
  const { api } = await createAppWithOrders(...createNumberedOrders(91));

  expect((await api.get('/orders')).body.orders).toHaveLength(90);
});

test('a full last page has no nextCursor', async () => {
  const { api } = await createAppWithOrders(...createNumberedOrders(2));

  expect((await api.get('/orders?limit=2')).body.nextCursor).toBeNull();
});

test('the number of queries does not depend on the page size', async () => {
  const { api, dataSource } = await createAppWithOrders(...createNumberedOrders(30));
  const logQuery = vi.spyOn(dataSource.logger, 'logQuery');
  await api.get('/orders?limit=1');
  const queryCount = logQuery.mock.calls.length;
  logQuery.mockClear();

  await api.get('/orders?limit=30');

  expect(queryCount).toBeGreaterThan(0);
  expect(logQuery).toHaveBeenCalledTimes(queryCount);
});

test('a sync from nextSince is empty and keeps nextSince', async () => {
  const { syncOrders } = await createAppWithOrders({});
  const { nextSince } = await syncOrders();

  expect(await syncOrders({ since: nextSince })).toMatchObject({ orders: [], nextSince });
});

test('the cursor alone continues a sync of changed orders', async () => {
  const { api, syncOrders, updateOrder } = await createAppWithOrders(...createNumberedOrders(3));
  const { nextSince } = await syncOrders();
  await updateOrder('2030-90002', { title: 'Changed' });
  await updateOrder('2030-90003', { title: 'Changed' });
  const { body: firstPage } = await api.get('/orders').query({ since: nextSince, limit: 1 });

  expect((await syncOrders({ cursor: firstPage.nextCursor })).eoNumbers).toEqual([90002]);
});

test.each([
  ['-05:00', -5],
  ['%2B02:00', 2],
  ['+02:00', 2],
])('since with the offset %s is exact to the millisecond', async (offset, hourCount) => {
  const { api, syncOrders } = await createAppWithOrders({});
  const localTime = Date.parse((await syncOrders()).nextSince) + hourCount * 3_600_000;
  const countOrdersSince = async (time) =>
    (await api.get(`/orders?since=${new Date(time).toISOString().replace('Z', offset)}`)).body.orders.length;

  expect([await countOrdersSince(localTime - 1), await countOrdersSince(localTime)]).toEqual([1, 0]);
});

test('each database has its own datasetId', async () => {
  const [first, second] = [await createAppWithOrders(), await createAppWithOrders()];

  expect((await first.syncOrders()).datasetId).not.toBe((await second.syncOrders()).datasetId);
});
