import { expect, test } from 'vitest';
import { fetchSampleOrders } from './fetch-sample-orders.js';

test.each([
  ['on 2 January', '2031-01-02T09:00:00-05:00', '2031-01-02T11:00:00.000Z'],
  ['on a Monday at 03:00 in New York', '2030-07-15T03:00:00-04:00', '2030-07-14T10:00:00.000Z'],
  ['late on a leap day', '2032-02-29T23:30:00-05:00', '2032-02-29T11:00:00.000Z'],
  [
    'at 06:00 on the first day of daylight-saving time',
    '2030-03-10T06:00:00-04:00',
    '2030-03-10T10:00:00.000Z',
  ],
])('%s, two Breaking orders date from the latest 06:00', async (_name, instant, publishedAt) => {
  const orders = await fetchSampleOrders(instant);

  expect(orders.slice(0, 2)).toMatchObject([
    { eoNumber: 90041, publishedAt, summary: { impactScore: 5 } },
    { eoNumber: 90040, publishedAt, summary: { impactScore: 4 } },
  ]);
});

test('a later start replaces the dates inside the stored texts', async () => {
  const [newestOrder] = await fetchSampleOrders('2030-05-10T12:00:00Z', '2030-08-20T12:00:00Z');

  expect(newestOrder.paragraphs.at(-1).text).toContain('August 17, 2030');
});
