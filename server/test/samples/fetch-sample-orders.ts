import request from 'supertest';
import { loadSampleConfig } from '../../dev/dev-config.js';
import { dropSchema } from '../../dev/local-database.js';
import { importSamples } from '../../dev/sample-orders/import-samples.js';
import { createSampleAdapters } from '../../dev/sample-orders/sample-adapters.js';
import { createApp } from '../../src/create-app.js';
import { orderDetailSchema, orderPageSchema } from '../../src/orders/order.schema.js';
import { createTestSchemaName } from '../support/test-database.js';

function createAdapters(instant: string) {
  return createSampleAdapters({ getNow: () => new Date(instant) });
}

/** Imports the samples into one temporary schema at each instant in turn, and returns what the API then serves. */
export async function fetchSampleOrders(...instants: string[]) {
  const config = loadSampleConfig({ SAMPLE_SCHEMA: createTestSchemaName() });
  try {
    for (const instant of instants) await importSamples(config, createAdapters(instant));
    const app = await createApp(config, createAdapters(instants.at(-1)));
    await app.listen(0, '127.0.0.1');
    return await fetchOrderDetails(await app.getUrl()).finally(() => app.close());
  } finally {
    await dropSchema(config.database);
  }
}

async function fetchOrderDetails(apiUrl: string) {
  const pageResponse = await request(apiUrl).get('/orders?limit=100').expect(200);
  const { orders } = orderPageSchema.parse(pageResponse.body);
  const responses = await Promise.all(
    orders.map((order) => request(apiUrl).get(`/orders/${order.documentNumber}`).expect(200)),
  );
  return responses.map((response) => orderDetailSchema.parse(response.body));
}
