import { expect, test } from 'vitest';
import { orderRecordSchema } from '../../src/federal-register/order-record.js';
import { createRecord } from '../support/federal-register-records.js';

test.each([
  ['executive_order_number', '90001', 90001],
  ['executive_order_number', 90001, 90001],
  ['executive_order_number', null, null],
  ['executive_order_number', '', null],
  ['executive_order_number', '90001-A', null],
  ['executive_order_number', '99999999999', null],
  ['title', ' Harbor\0 Signs\ud800 ', 'Harbor Signs'],
  ['signing_date', null, null],
  ['disposition_notes', '', null],
  ['citation', undefined, null],
  ['pdf_url', null, null],
  ['pdf_url', 'file:///order.pdf', null],
])('%s %j is read as %j', (field, value, expected) => {
  expect(orderRecordSchema.parse(createRecord(90001, { [field]: value }))[field]).toBe(expected);
});

test.each([
  ['document_number', '../other'],
  ['type', 'Rule'],
  ['subtype', 'Proclamation'],
  ['title', null],
  ['title', ' '],
  ['publication_date', '2030-02-30'],
  ['publication_date', '0000-01-01'],
  ['html_url', 'javascript:alert(1)'],
])('a record with %s %j is invalid', (field, value) => {
  const { error } = orderRecordSchema.safeParse(createRecord(90001, { [field]: value }));

  expect(error?.issues[0].path).toEqual([field]);
});
