import { expect, test, vi } from 'vitest';
import { DatasetChangeDetector } from '../../src/relations/dataset-change-detector.js';
import { createRelationsFixture } from './relations-fixture.js';

async function createDetectorFixture() {
  const { dataSource, storeOrder } = await createRelationsFixture();
  const detector = new DatasetChangeDetector(dataSource);
  const update = vi.fn().mockResolvedValue(1);
  return {
    update,
    runUpdate: () => detector.runIfChanged(update),
    changeOrder: () => storeOrder(90001, 'Signs shall be blue.'),
  };
}

test('skips the update when no order changed', async () => {
  const { update, runUpdate } = await createDetectorFixture();
  await runUpdate();

  await runUpdate();

  expect(update).toHaveBeenCalledOnce();
});

test('repeats the update after an order changed', async () => {
  const { update, runUpdate, changeOrder } = await createDetectorFixture();
  await runUpdate();
  await changeOrder();

  await runUpdate();

  expect(update).toHaveBeenCalledTimes(2);
});

test('repeats an update during which an order changed', async () => {
  const { update, runUpdate, changeOrder } = await createDetectorFixture();
  update.mockImplementationOnce(changeOrder);
  await runUpdate();

  await runUpdate();

  expect(update).toHaveBeenCalledTimes(2);
});

test('repeats an update that failed', async () => {
  const { update, runUpdate } = await createDetectorFixture();
  update.mockRejectedValueOnce(new Error('Connection lost'));
  await expect(runUpdate()).rejects.toThrow('Connection lost');

  await runUpdate();

  expect(update).toHaveBeenCalledTimes(2);
});
