import { buildOrders } from '../../test/support/orders';
import { downloadArchive } from './downloadArchive';

const buildPage = (fields = {}) => ({
  orders: [],
  topics: [],
  affectedGroups: [],
  nextCursor: null,
  nextSince: '2030-01-01T00:00:00.000Z',
  datasetId: 'first',
  ...fields,
});
const createApi = (...pages) => ({ fetchOrderPage: async () => pages.shift() });

test('a changed order replaces its cached version', async () => {
  const api = createApi(buildPage({ orders: buildOrders({ title: 'Corrected' }) }));

  const archive = await downloadArchive(api, buildPage({ orders: buildOrders({ title: 'Original' }) }));

  expect(archive.orders.map((order) => order.title)).toEqual(['Corrected']);
});

test('a new topic is applied although no order changed', async () => {
  const topics = [{ id: 'space', label: 'Space', icon: 'planet-outline' }];

  expect(await downloadArchive(createApi(buildPage({ topics })), buildPage())).toMatchObject({ topics });
});

test('a repeated cursor ends the sync', async () => {
  const page = buildPage({ nextCursor: 'loop' });

  await expect(downloadArchive(createApi(page, page, page), null)).rejects.toThrow(
    'repeated nextCursor loop',
  );
});

test('pages of two datasets are not merged', async () => {
  const api = createApi(buildPage({ nextCursor: 'next' }), buildPage({ datasetId: 'second' }));

  await expect(downloadArchive(api, null)).rejects.toThrow('datasetId changed');
});
