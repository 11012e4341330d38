import { expect, test } from 'vitest';
import { OrderTextEntity } from '../../src/order-text/order-text.entity.js';
import { OrderEntity } from '../../src/orders/order.entity.js';
import { createAppWithOrders, createNumberedOrders } from '../orders/order-fixtures.js';

test.each([
  ['changes an order that was already sent', '2030-90003', { title: 'Changed' }],
  ['moves an unsent order before the cursor', '2030-90001', { eoNumber: 90009 }],
])('the next sync has a write that %s', async (_name, documentNumber, fields) => {
  const { api, syncOrders, updateOrder } = await createAppWithOrders(...createNumberedOrders(3));
  const { body: firstPage } = await api.get('/orders?limit=1');

  await updateOrder(documentNumber, fields);
  const { nextSince } = await syncOrders({ cursor: firstPage.nextCursor, limit: 1 });

  expect((await syncOrders({ since: nextSince })).orders).toMatchObject([{ documentNumber, ...fields }]);
});

test('the next sync has a write whose transaction was open during the whole sync', async () => {
  const { syncOrders, updateOrder } = await createAppWithOrders({});
  let since;

  await updateOrder('2030-90001', { title: 'Changed' }, async () => {
    since = (await syncOrders()).nextSince;
  });

  expect((await syncOrders({ since })).orders).toMatchObject([{ title: 'Changed' }]);
});

test('a response ignores a write committed between its queries', async () => {
  const { dataSource, getOrder } = await createAppWithOrders({ paragraphTexts: ['Signs shall be blue.'] });
  dataSource.subscribers.push({
    listenTo: () => OrderEntity,
    afterLoad: () => dataSource.manager.deleteAll(OrderTextEntity),
  });

  expect((await getOrder('2030-90001')).paragraphs).toHaveLength(1);
  expect((await getOrder('2030-90001')).paragraphs).toHaveLength(0);
});
