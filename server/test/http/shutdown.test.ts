import { expect, test, vi } from 'vitest';
import { OrdersRepository } from '../../src/orders/orders.repository.js';
import { createTestApp } from '../support/test-app.js';

test('a request that is active at shutdown gets its response with Connection: close', async () => {
  const { app, api } = await createTestApp();
  let shutdown;
  vi.spyOn(app.get(OrdersRepository), 'findPage').mockImplementation(async () => {
    shutdown = app.close();
    await expect.poll(() => app.getHttpServer().listening).toBe(false);
    return [];
  });

  const response = await api.get('/orders').set('connection', 'keep-alive');
  await shutdown;

  expect(response).toMatchObject({ status: 200, headers: { connection: 'close' } });
});
