import { beforeAll, expect, test } from 'vitest';
import { SAMPLE_ORDERS } from '../../dev/sample-orders/sample-orders.js';
import { keyDateSchema } from '../../src/key-dates/key-date.schema.js';
import type { OrderDetail } from '../../src/orders/order.schema.js';
import { legalStatusSchema, relationSchema } from '../../src/relations/relation.schema.js';
import { impactScoreSchema } from '../../src/summaries/summary.schema.js';
import { affectedGroupIdSchema, topicIdSchema } from '../../src/summaries/taxonomy.js';
import { addDays } from '../../src/utils/calendar-date.js';
import { fetchSampleOrders } from './fetch-sample-orders.js';

const TODAY = '2030-06-12';

let orders: OrderDetail[];

beforeAll(async () => {
  orders = await fetchSampleOrders(`${TODAY}T12:00:00-04:00`);
});

function findOrder(eoNumber) {
  return orders.find((order) => order.eoNumber === eoNumber);
}

test.each([
  ['topic', topicIdSchema.options, (order) => order.summary.topics],
  ['affected group', affectedGroupIdSchema.options, (order) => order.summary.affectedGroups],
  ['impact score', impactScoreSchema.values, (order) => order.summary.impactScore ?? []],
  ['summary status', ['ready', 'pending', 'failed'], (order) => order.summary.status],
  ['legal status', legalStatusSchema.options, (order) => order.legalStatus],
  ['relation type', relationSchema.shape.type.options, (order) => order.relations.map(({ type }) => type)],
  ['key date kind', keyDateSchema.shape.kind.options, (order) => order.keyDates.map(({ kind }) => kind)],
])('the samples cover every %s', (_name, expectedValues, getValues) => {
  expect(new Set(orders.flatMap(getValues))).toEqual(new Set(expectedValues));
});

test('every written summary passes validation', () => {
  const rejectedSamples = SAMPLE_ORDERS.filter(
    ({ eoNumber, summary }) => summary && findOrder(eoNumber).summary.status !== 'ready',
  );

  expect(rejectedSamples.map(({ title }) => title)).toEqual([]);
});

test('order numbers run from 90001 without gaps, in date order', () => {
  const eoNumbers = orders.flatMap(({ eoNumber }) => eoNumber ?? []).reverse();

  expect(eoNumbers).toEqual(eoNumbers.map((_, index) => 90001 + index));
});

test.each([
  [90038, 'has no text yet', { summary: { status: 'pending' }, paragraphs: [] }],
  [90025, 'has a failed summary', { summary: { status: 'failed' } }],
  [90005, 'has no PDF', { pdfUrl: null }],
  [90023, 'has an annex that is an image', { hasImages: true }],
  [
    90006,
    'is revoked by a note alone',
    { legalStatus: 'revoked', statusCause: { source: 'disposition_notes' } },
  ],
])('order %i %s', (eoNumber, _state, expectedFields) => {
  expect(findOrder(eoNumber)).toMatchObject(expectedFields);
});

test('one order has no number', () => {
  expect(orders.filter(({ eoNumber }) => eoNumber === null)).toHaveLength(1);
});

test('order 90021 has a title of more than 450 characters', () => {
  expect(findOrder(90021).title.length).toBeGreaterThan(450);
});

test('the order that revoked 90003 is itself revoked', () => {
  expect(findOrder(findOrder(90003).statusCause.eoNumber).legalStatus).toBe('revoked');
});

test('order 90041 has 6 relations', () => {
  expect(findOrder(90041).relations).toHaveLength(6);
});

test('order 90017 revokes 22 orders that are not stored', () => {
  const relations = findOrder(90017).relations.filter(
    ({ type, toDoc }) => type === 'revokes' && toDoc === null,
  );

  expect(relations).toHaveLength(22);
});

test('12 orders are published in the last 30 days', () => {
  expect(orders.filter(({ publicationDate }) => publicationDate > addDays(TODAY, -30))).toHaveLength(12);
});

test('at least 5 orders have a key date in the next 30 days', () => {
  const isUpcoming = ({ date }) => date > TODAY && date <= addDays(TODAY, 30);

  expect(orders.filter(({ keyDates }) => keyDates.some(isUpcoming)).length).toBeGreaterThanOrEqual(5);
});

test('every official link is the index of executive orders', () => {
  const links = orders.flatMap(({ officialHtmlUrl, pdfUrl }) => [officialHtmlUrl, pdfUrl]).filter(Boolean);

  expect([...new Set(links)]).toEqual([
    'https://www.federalregister.gov/presidential-documents/executive-orders',
  ]);
});
