import { expect, test } from 'vitest';
import { OrderTextEntity } from '../../src/order-text/order-text.entity.js';
import { OrderEntity } from '../../src/orders/order.entity.js';
import { ModelUnavailableError } from '../../src/summaries/language-model.js';
import { SummaryEntity } from '../../src/summaries/summary.entity.js';
import { PROMPT_VERSION } from '../../src/summaries/summary-instructions.js';
import { insertOrder } from '../support/stored-orders.js';
import { createSummariesService, NOW, REFUSAL } from './create-summaries-service.js';
import { buildCompletion, SENTENCE_TEXTS } from './scripted-replies.js';

const documentNumber = '2030-90001';
const findSummary = (dataSource) => dataSource.manager.findOneBy(SummaryEntity, { documentNumber });
const getUpdatedAt = async (dataSource) =>
  (await dataSource.manager.findOneBy(OrderEntity, { documentNumber })).updatedAt.getTime();

async function replaceText({ manager }) {
  const text = await manager.findOneBy(OrderTextEntity, { documentNumber });
  await manager.delete(OrderTextEntity, { documentNumber });
  await manager.insert(OrderTextEntity, { ...text, textHash: 'replaced' });
}

test('pending orders are those with a text and no summary, newest first', async () => {
  const { dataSource, service } = await createSummariesService([90001, 90002, 90003]);
  await insertOrder(dataSource, { eoNumber: 90004 });
  await insertOrder(dataSource, {
    eoNumber: 90005,
    publicationDate: '2030-01-02',
    paragraphTexts: SENTENCE_TEXTS,
  });
  await service.summarizeOrder('2030-90002');

  expect(await service.findPendingDocumentNumbers()).toEqual(['2030-90003', '2030-90001', '2030-90005']);
});

test('a summary is stored with its model, prompt version and time', async () => {
  const { dataSource, service } = await createSummariesService();

  expect(await service.summarizeOrder(documentNumber)).toBe('ready');
  expect(await findSummary(dataSource)).toMatchObject({
    content: { impactScore: 3 },
    model: 'mock-model',
    promptVersion: PROMPT_VERSION,
    attemptCount: 1,
    generatedAt: NOW,
  });
});

test.each([
  ['ready', buildCompletion()],
  ['failed', REFUSAL],
])('an order changes when its summary becomes %s', async (outcome, completion) => {
  const { dataSource, model, service } = await createSummariesService();
  model.requestCompletion.mockResolvedValue(completion);
  const previousUpdatedAt = await getUpdatedAt(dataSource);

  expect(await service.summarizeOrder(documentNumber)).toBe(outcome);
  expect(await getUpdatedAt(dataSource)).toBeGreaterThan(previousUpdatedAt);
});

test('a summarized order is skipped without a model request', async () => {
  const { model, service } = await createSummariesService();
  await service.summarizeOrder(documentNumber);

  expect(await service.summarizeOrder(documentNumber)).toBe('skipped');
  expect(model.requestCompletion).toHaveBeenCalledOnce();
});

test('an order without text is skipped', async () => {
  const { dataSource, service } = await createSummariesService([]);
  await insertOrder(dataSource);

  expect(await service.summarizeOrder(documentNumber)).toBe('skipped');
});

test('a model outage leaves the order pending', async () => {
  const { model, service } = await createSummariesService();
  model.requestCompletion.mockRejectedValue(new ModelUnavailableError());

  await expect(service.summarizeOrder(documentNumber)).rejects.toThrow(ModelUnavailableError);
  expect(await service.findPendingDocumentNumbers()).toEqual([documentNumber]);
});

test.each([
  ['ready', buildCompletion({ impactRationale: 'Changes\u0000 signs\ud800.' })],
  ['failed', { ...REFUSAL, reason: 'No\u0000.' }],
])('a NUL character from the model does not prevent storing a %s summary', async (outcome, completion) => {
  const { model, service } = await createSummariesService();
  model.requestCompletion.mockResolvedValue(completion);

  expect(await service.summarizeOrder(documentNumber)).toBe(outcome);
});

test('replacing a text makes its order pending again', async () => {
  const { dataSource, service } = await createSummariesService();
  await service.summarizeOrder(documentNumber);

  await replaceText(dataSource);

  expect(await service.findPendingDocumentNumbers()).toEqual([documentNumber]);
});

test('a summary is discarded when the text is replaced during the model request', async () => {
  const { dataSource, model, service } = await createSummariesService();
  model.requestCompletion.mockImplementation(() => replaceText(dataSource).then(() => buildCompletion()));

  expect(await service.summarizeOrder(documentNumber)).toBe('skipped');
  expect(await findSummary(dataSource)).toBeNull();
});

test('regenerating replaces a summary with a valid one', async () => {
  const { dataSource, model, service } = await createSummariesService();
  await service.summarizeOrder(documentNumber);
  model.requestCompletion.mockResolvedValue(buildCompletion({ impactScore: 2 }));

  await service.regenerateSummary(documentNumber);

  expect((await findSummary(dataSource)).content.impactScore).toBe(2);
});

test('a failed regeneration leaves a ready summary and its order unchanged', async () => {
  const { dataSource, model, service } = await createSummariesService();
  await service.summarizeOrder(documentNumber);
  const expected = [await findSummary(dataSource), await getUpdatedAt(dataSource)];
  model.requestCompletion.mockResolvedValue(REFUSAL);

  expect(await service.regenerateSummary(documentNumber)).toBe('failed');
  expect([await findSummary(dataSource), await getUpdatedAt(dataSource)]).toEqual(expected);
});
