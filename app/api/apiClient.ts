import createClient from 'openapi-fetch';
import { runWithTimeout } from '@/utils/runWithTimeout';
import { isOrderDetail, isOrderPage } from './responseGuards';
import type { paths } from './schema.generated';
import type { OrderDetail, OrderPage, PushRegistration } from './types';

export const REQUEST_TIMEOUT_MS = 10_000;

export type FetchFunction = (request: Request) => Promise<Response>;

export interface ApiClient {
  fetchOrderPage(query: { since?: string; cursor?: string }): Promise<OrderPage>;
  fetchOrderDetail(documentNumber: string): Promise<OrderDetail>;
  registerInstall(registration: PushRegistration): Promise<void>;
  unregisterInstall(installId: string): Promise<void>;
}

export function createApiClient(baseUrl: string, fetch: FetchFunction): ApiClient {
  const client = createClient<paths>({ baseUrl, fetch });

  return {
    async fetchOrderPage(query) {
      const body = await sendRequest((signal) => client.GET('/orders', { params: { query }, signal }));
      if (!isOrderPage(body)) throw new Error('GET /orders returned a body that is not an OrderPage');
      return body;
    },

    async fetchOrderDetail(id) {
      const body = await sendRequest((signal) =>
        client.GET('/orders/{id}', { params: { path: { id } }, signal }),
      );
      if (!isOrderDetail(body))
        throw new Error(`GET /orders/${id} returned a body that is not an OrderDetail`);
      return body;
    },

    async registerInstall(registration) {
      await sendCommand((signal) => client.POST('/push/register', { body: registration, signal }));
    },

    async unregisterInstall(installId) {
      await sendCommand((signal) =>
        client.DELETE('/push/register/{installId}', { params: { path: { installId } }, signal }),
      );
    },
  };
}

type StartRequest = (signal: AbortSignal) => Promise<{ data?: unknown; response: Response }>;

async function sendRequest(startRequest: StartRequest, expectedStatus = 200): Promise<unknown> {
  const { data, response } = await runWithTimeout(startRequest, REQUEST_TIMEOUT_MS);
  if (response.status !== expectedStatus) {
    throw new Error(`Expected status ${expectedStatus}, received ${response.status}`);
  }
  return data;
}

function sendCommand(startRequest: StartRequest): Promise<unknown> {
  return sendRequest(startRequest, 204);
}
