import { expect, test } from 'vitest';
import { mergeRecords } from '../../src/federal-register/merge-records.js';
import { orderRecordSchema } from '../../src/federal-register/order-record.js';
import { createRecord } from '../support/federal-register-records.js';

const original = createRecord(90001);
const republication = createRecord(90001, {
  document_number: 'R1-2030-90001',
  publication_date: '2030-04-18',
});

/** Merges each response in turn, as consecutive imports do. */
function mergeResponses(...responses) {
  return responses.reduce(
    (orders, records) => mergeRecords(orders, orderRecordSchema.array().parse(records)).orders,
    [],
  );
}

test.each(['C1-2030-90001', 'C12-2030-90001', 'Z9-90001'])(
  'correction %s is not an order',
  (documentNumber) => {
    expect(mergeResponses([createRecord(90001, { document_number: documentNumber })])).toEqual([]);
  },
);

test.each([
  ['in the same response', [[original, republication]]],
  ['listed before the original', [[republication, original]]],
  ['in a later response without the original', [[original], [republication]]],
  ['omitted from a later response', [[original, republication], [original]]],
])('a republication %s supplies the text and links, but not the key or date', (_name, responses) => {
  expect(mergeResponses(...responses)).toMatchObject([
    {
      documentNumber: '2030-90001',
      publicationDate: '2030-03-06',
      officialHtmlUrl: republication.html_url,
      pdfUrl: republication.pdf_url,
      textSource: { documentNumber: 'R1-2030-90001', publicationDate: '2030-04-18' },
    },
  ]);
});

test.each([
  ['order number', { document_number: 'R1-2030-777' }],
  ['document number', { executive_order_number: null }],
])('a republication is matched by its %s alone', (_name, fields) => {
  const [order] = mergeResponses([original, { ...republication, ...fields }]);

  expect(order.textSource.publicationDate).toBe('2030-04-18');
});

test('the latest of two republications supplies the text', () => {
  const second = { ...republication, document_number: 'R2-2030-90001', publication_date: '2030-05-01' };

  const [order] = mergeResponses([original, second], [republication]);

  expect(order.textSource.documentNumber).toBe('R2-2030-90001');
});

test('a republication without an original is not an order', () => {
  expect(mergeResponses([republication])).toEqual([]);
});

const duplicate = createRecord(90001, { document_number: '2030-00555', publication_date: '2030-03-09' });

test.each([
  ['the same response', [[duplicate, original]]],
  ['a later response', [[original], [duplicate]]],
])('a later document with the same order number in %s is skipped', (_name, responses) => {
  expect(mergeResponses(...responses)).toEqual(mergeResponses([original]));
});

test('a corrected order number frees the old number for another order', () => {
  const orders = mergeResponses([original], [duplicate, { ...original, executive_order_number: '90002' }]);

  expect(orders.map((order) => order.eoNumber)).toEqual([90002, 90001]);
});

test('orders without a number are not duplicates of each other', () => {
  const records = [90001, 90002].map((number) => createRecord(number, { executive_order_number: null }));

  expect(mergeResponses(records)).toHaveLength(2);
});
