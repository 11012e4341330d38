import { expect, test } from 'vitest';
import { selectSummaries } from '../../src/summaries/select-summaries.js';
import { SummaryEntity } from '../../src/summaries/summary.entity.js';
import { PROMPT_VERSION } from '../../src/summaries/summary-instructions.js';
import { createSummariesService, REFUSAL } from './create-summaries-service.js';

test.each(['2030-90001', '2030–90001', '90001', 'EO 90001', 'e.o. 90001', 'Executive Order No. 90001'])(
  '"%s" selects one order',
  async (commandLine) => {
    const { service } = await createSummariesService([90001, 90002]);

    expect(await selectSummaries(service, commandLine.split(' '))).toEqual(['2030-90001']);
  },
);

test('--failed selects neither ready nor pending orders', async () => {
  const { model, service } = await createSummariesService([90001, 90002, 90003]);
  model.requestCompletion.mockResolvedValueOnce(REFUSAL);
  await service.summarizeOrder('2030-90001');
  await service.summarizeOrder('2030-90002');

  expect(await selectSummaries(service, ['--failed'])).toEqual(['2030-90001']);
});

test.each([{ model: 'previous-model' }, { promptVersion: PROMPT_VERSION - 1 }])(
  '--outdated selects a summary with %o',
  async (fields) => {
    const { dataSource, service } = await createSummariesService([90001, 90002, 90003]);
    await service.summarizeOrder('2030-90001');
    await service.summarizeOrder('2030-90002');
    await dataSource.manager.update(SummaryEntity, '2030-90001', fields);

    expect(await selectSummaries(service, ['--outdated'])).toEqual(['2030-90001']);
  },
);

test.each(['', '--all', '--failed --outdated', '90001 --failed'])(
  '"%s" gives the usage',
  async (commandLine) => {
    const { service } = await createSummariesService();

    await expect(selectSummaries(service, commandLine.split(' '))).rejects.toThrow('Usage:');
  },
);

test('the error for an unknown order names its number', async () => {
  const { service } = await createSummariesService();

  await expect(selectSummaries(service, ['90009'])).rejects.toThrow('order number 90009');
});
