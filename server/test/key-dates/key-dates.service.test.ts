import { expect, test } from 'vitest';
import { KeyDatesEntity } from '../../src/key-dates/key-dates.entity.js';
import { KeyDatesService } from '../../src/key-dates/key-dates.service.js';
import { OrderChangesService } from '../../src/orders/order-changes.service.js';
import { OrderEntity } from '../../src/orders/order.entity.js';
import { insertOrder } from '../support/stored-orders.js';
import { createTestDatabase } from '../support/test-database.js';

const DEADLINE_TEXTS = ['Within 10 days of the date of this order, paint signs.'];

async function createFixture(paragraphTexts = DEADLINE_TEXTS) {
  const { dataSource } = await createTestDatabase();
  const { documentNumber } = await insertOrder(dataSource, { signingDate: '2030-03-01', paragraphTexts });
  return {
    dataSource,
    service: new KeyDatesService(new OrderChangesService(dataSource)),
    readRow: (entity) => dataSource.manager.findOneByOrFail(entity, { documentNumber }),
    updateRow: (entity, fields) => dataSource.manager.update(entity, { documentNumber }, fields),
  };
}

test('stores the key dates of a new text', async () => {
  const { service, readRow } = await createFixture();
  await service.updateKeyDates();
  expect((await readRow(KeyDatesEntity)).keyDates).toMatchObject([{ date: '2030-03-11', kind: 'deadline' }]);
});

test('advances updatedAt of an order that gains key dates', async () => {
  const { service, readRow, updateRow } = await createFixture();
  await updateRow(OrderEntity, { updatedAt: new Date(0) });
  await service.updateKeyDates();
  expect((await readRow(OrderEntity)).updatedAt.getTime()).toBeGreaterThan(0);
});

test('a text without key dates changes no order', async () => {
  const { service } = await createFixture(['Paint signs.']);
  expect(await service.updateKeyDates()).toBe(0);
});

test('does not extract a current row again', async () => {
  const { service, updateRow } = await createFixture();
  await service.updateKeyDates();
  await updateRow(KeyDatesEntity, { keyDates: [] });
  expect(await service.updateKeyDates()).toBe(0);
});

test('counts again from a corrected signing date', async () => {
  const { service, readRow, updateRow } = await createFixture();
  await service.updateKeyDates();
  await updateRow(OrderEntity, { signingDate: '2030-03-02' });
  await service.updateKeyDates();
  expect((await readRow(KeyDatesEntity)).keyDates).toMatchObject([{ date: '2030-03-12' }]);
});

test.each([
  ['other dates', 1, { keyDates: [] }],
  ['the same dates', 0, {}],
])('a row from an older extractor with %s changes %i orders', async (_, expectedCount, fields) => {
  const { service, updateRow } = await createFixture();
  await service.updateKeyDates();
  await updateRow(KeyDatesEntity, { extractorVersion: 0, ...fields });
  expect(await service.updateKeyDates()).toBe(expectedCount);
});

test('processes more texts than one batch holds', async () => {
  const { dataSource, service } = await createFixture();
  for (let eoNumber = 90002; eoNumber <= 90060; eoNumber++) {
    await insertOrder(dataSource, { eoNumber, paragraphTexts: DEADLINE_TEXTS });
  }
  expect(await service.updateKeyDates()).toBe(60);
});

test('concurrent runs change an order once', async () => {
  const { service } = await createFixture();
  const changedCounts = await Promise.all([service.updateKeyDates(), service.updateKeyDates()]);
  expect(changedCounts.toSorted()).toEqual([0, 1]);
});
