import { MoreThan } from 'typeorm';
import { expect, test } from 'vitest';
import { OrderEntity } from '../../src/orders/order.entity.js';
import { RelationEntity } from '../../src/relations/relation.entity.js';
import { EXTRACTOR_VERSION } from '../../src/relations/text-extraction/extract-text-relations.js';
import { TextRelationsEntity } from '../../src/relations/text-relations.entity.js';
import { createRelationsFixture } from './relations-fixture.js';

const PLAIN_TEXT = 'Signs shall be blue.';
const REVOKING_TEXT = 'Signs shall be red. Executive Order 90001 is revoked.';

async function createRevocationFixture() {
  const fixture = await createRelationsFixture();
  await fixture.storeOrder(90001, PLAIN_TEXT);
  await fixture.storeOrder(90002, REVOKING_TEXT);
  return fixture;
}

test('stores a text relation with its sentence', async () => {
  const { manager, updateLegalRelations } = await createRevocationFixture();

  await updateLegalRelations();

  expect(await manager.find(RelationEntity)).toMatchObject([
    {
      fromDoc: '2030-90002',
      toDoc: '2030-90001',
      sourceSpans: [{ paragraphIndex: 0, startOffset: 20, endOffset: 53 }],
    },
  ]);
});

test('stores the status and its cause', async () => {
  const { findOrder, updateLegalRelations } = await createRevocationFixture();

  await updateLegalRelations();

  expect(await findOrder(90001)).toMatchObject({
    legalStatus: 'revoked',
    statusCause: { documentNumber: '2030-90002', eoNumber: 90002, source: 'text' },
  });
});

test('advances updatedAt at both ends of a new relation only', async () => {
  const { manager, storeOrder, findOrder, updateLegalRelations } = await createRevocationFixture();
  await storeOrder(90003, PLAIN_TEXT);
  const { updatedAt } = await findOrder(90003);

  await updateLegalRelations();

  const changedOrders = await manager.findBy(OrderEntity, { updatedAt: MoreThan(updatedAt) });
  expect(changedOrders.map((order) => order.eoNumber).sort()).toEqual([90001, 90002]);
});

test('changes nothing in a second run', async () => {
  const { updateLegalRelations } = await createRevocationFixture();
  await updateLegalRelations();

  expect(await updateLegalRelations()).toBe(0);
});

test('writes each change once in concurrent runs', async () => {
  const { updateLegalRelations } = await createRevocationFixture();

  const changedCounts = await Promise.all([updateLegalRelations(), updateLegalRelations()]);

  expect(changedCounts.sort()).toEqual([0, 2]);
});

test('revokes a target that is imported after the acting order', async () => {
  const { storeOrder, findOrder, updateLegalRelations } = await createRelationsFixture();
  await storeOrder(90002, REVOKING_TEXT);
  await updateLegalRelations();
  await storeOrder(90001, PLAIN_TEXT);

  await updateLegalRelations();

  expect((await findOrder(90001)).legalStatus).toBe('revoked');
});

test('undoes the effects of a withdrawn note', async () => {
  const { storeOrder, findOrder, listStoredRelations, updateLegalRelations } = await createRelationsFixture();
  await storeOrder(90001, PLAIN_TEXT);
  await storeOrder(90002, PLAIN_TEXT, 'Revokes: EO 90001');
  await updateLegalRelations();
  await storeOrder(90002, PLAIN_TEXT, null);

  expect(await updateLegalRelations()).toBe(2);

  expect(await listStoredRelations()).toEqual([]);
  expect(await findOrder(90001)).toMatchObject({ legalStatus: 'none_recorded', statusCause: null });
});

test('extracts a replaced text again', async () => {
  const { storeOrder, listStoredRelations, updateLegalRelations } = await createRevocationFixture();
  await updateLegalRelations();
  await storeOrder(90002, 'Executive Order 90001 is amended.');

  await updateLegalRelations();

  expect(await listStoredRelations()).toEqual(['90002 amends 90001']);
});

test.each([
  ['replaces the output of an older', EXTRACTOR_VERSION - 1, ['90002 revokes 90001']],
  ['keeps the output of the current', EXTRACTOR_VERSION, []],
])('%s extractor', async (_, extractorVersion, expected) => {
  const { manager, listStoredRelations, updateLegalRelations } = await createRevocationFixture();
  await manager.insert(TextRelationsEntity, {
    documentNumber: '2030-90002',
    relations: [],
    extractorVersion,
  });

  await updateLegalRelations();

  expect(await listStoredRelations()).toEqual(expected);
});

test('extracts more texts than one batch holds', async () => {
  const { storeOrder, listStoredRelations, updateLegalRelations } = await createRelationsFixture();
  for (let index = 0; index < 30; index++) await storeOrder(90002 + index, REVOKING_TEXT);

  await updateLegalRelations();

  expect(await listStoredRelations()).toHaveLength(30);
});
