import { expect, test, vi } from 'vitest';
import { FakeEmbeddingModel } from '../../dev/fake-embedding-model.js';
import { EmbeddingEntity } from '../../src/relations/embedding.entity.js';
import { ModelUnavailableError } from '../../src/summaries/language-model.js';
import { createRelationsFixture } from './relations-fixture.js';

const LIGHTHOUSE_TEXT =
  'Lighthouses guide ships. Each lighthouse needs a keeper, who repairs the lighthouse lamp.';
const OTHER_LIGHTHOUSE_TEXT =
  'Old lighthouses draw visitors. A lighthouse grant pays to paint each lighthouse.';
const ORCHARD_TEXT = 'Orchards need bees. Each orchard shall count the hives near the orchard gate.';

async function createLighthouseFixture() {
  const fixture = await createRelationsFixture();
  await fixture.storeOrder(90001, LIGHTHOUSE_TEXT);
  await fixture.storeOrder(90002, OTHER_LIGHTHOUSE_TEXT);
  await fixture.storeOrder(90003, ORCHARD_TEXT);
  return fixture;
}

/** Returns a model that awaits `callback` during its first request. */
function createInterruptedModel(callback: () => Promise<unknown>, name?: string) {
  const model = new FakeEmbeddingModel(name);
  vi.spyOn(model, 'embedTexts').mockImplementationOnce(async (texts) => {
    await callback();
    return model.embedTexts(texts);
  });
  return model;
}

test('relates orders on one subject, from the later to the earlier', async () => {
  const { updateSimilarOrders, listStoredRelations } = await createLighthouseFixture();

  await updateSimilarOrders();

  expect(await listStoredRelations()).toEqual(['90002 similar 90001']);
});

test('gives an order at most 5 similar orders, counting both directions', async () => {
  const { storeOrder, updateSimilarOrders, listStoredRelations } = await createRelationsFixture();
  const eoNumbers = Array.from({ length: 9 }, (_, index) => 90001 + index);
  for (const eoNumber of eoNumbers) await storeOrder(eoNumber, LIGHTHOUSE_TEXT);

  await updateSimilarOrders();

  const relations = await listStoredRelations();
  const counts = eoNumbers.map(
    (eoNumber) => relations.filter((relation) => relation.includes(`${eoNumber}`)).length,
  );
  expect(Math.max(...counts)).toBe(5);
});

test('skips a pair that has a legal relation', async () => {
  const { storeOrder, updateLegalRelations, updateSimilarOrders, listStoredRelations } =
    await createLighthouseFixture();
  await storeOrder(90002, OTHER_LIGHTHOUSE_TEXT, 'Amends: EO 90001');
  await updateLegalRelations();

  await updateSimilarOrders();

  expect(await listStoredRelations()).toEqual(['90002 amends 90001']);
});

test('drops a similar pair that gains a legal relation, without the model', async () => {
  const { storeOrder, updateLegalRelations, updateSimilarOrders, listStoredRelations } =
    await createLighthouseFixture();
  await updateSimilarOrders();
  await storeOrder(90002, OTHER_LIGHTHOUSE_TEXT, 'Amends: EO 90001');

  await updateLegalRelations();

  expect(await listStoredRelations()).toEqual(['90002 amends 90001']);
});

test('keeps other similar pairs when legal relations are updated', async () => {
  const { updateLegalRelations, updateSimilarOrders, listStoredRelations } = await createLighthouseFixture();
  await updateSimilarOrders();

  await updateLegalRelations();

  expect(await listStoredRelations()).toEqual(['90002 similar 90001']);
});

test('sends no request when nothing changed', async () => {
  const { updateSimilarOrders } = await createLighthouseFixture();
  await updateSimilarOrders();
  const model = new FakeEmbeddingModel();
  const embedTexts = vi.spyOn(model, 'embedTexts');

  await updateSimilarOrders(model);

  expect(embedTexts).not.toHaveBeenCalled();
});

test('does not compare a pair twice', async () => {
  const { manager, updateSimilarOrders } = await createLighthouseFixture();
  await updateSimilarOrders();
  // A new comparison would find all three orders identical.
  await manager.updateAll(EmbeddingEntity, { vector: [1] });

  expect(await updateSimilarOrders()).toBe(0);
});

test('follows a replaced text', async () => {
  const { storeOrder, updateSimilarOrders, listStoredRelations } = await createLighthouseFixture();
  await updateSimilarOrders();
  await storeOrder(90002, ORCHARD_TEXT);

  await updateSimilarOrders();

  expect(await listStoredRelations()).toEqual(['90003 similar 90002']);
});

test('discards the vector of a text that was replaced during the request', async () => {
  const { manager, storeOrder, updateSimilarOrders } = await createLighthouseFixture();

  await updateSimilarOrders(createInterruptedModel(() => storeOrder(90002, ORCHARD_TEXT)));

  expect(await manager.existsBy(EmbeddingEntity, { documentNumber: '2030-90002' })).toBe(false);
});

test('replaces every vector after the model changes', async () => {
  const { manager, updateSimilarOrders } = await createLighthouseFixture();
  await updateSimilarOrders();

  await updateSimilarOrders(new FakeEmbeddingModel('second-model'));

  expect(await manager.countBy(EmbeddingEntity, { model: 'second-model' })).toBe(3);
});

test('keeps the relations while a new model is unavailable', async () => {
  const { updateSimilarOrders, listStoredRelations } = await createLighthouseFixture();
  await updateSimilarOrders();
  const model = createInterruptedModel(() => Promise.reject(new ModelUnavailableError()), 'second-model');

  await expect(updateSimilarOrders(model)).rejects.toThrow(ModelUnavailableError);

  expect(await listStoredRelations()).toEqual(['90002 similar 90001']);
});

test('leaves the work to a run that is in progress', async () => {
  const { updateSimilarOrders } = await createLighthouseFixture();
  const startSecondRun = vi.fn(() => updateSimilarOrders());

  await updateSimilarOrders(createInterruptedModel(startSecondRun));

  expect(startSecondRun).toHaveResolvedWith(0);
});
