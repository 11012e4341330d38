import { OrderChangesService } from '../../src/orders/order-changes.service.js';
import { OrderEntity } from '../../src/orders/order.entity.js';
import { insertOrder } from '../support/stored-orders.js';
import { createTestApp } from '../support/test-app.js';

/** Starts an app whose database holds one order per element of `orderFields`. */
export async function createAppWithOrders(...orderFields) {
  const testApp = await createTestApp();
  const orderChanges = testApp.app.get(OrderChangesService);
  const orders = await Promise.all(orderFields.map((fields) => insertOrder(testApp.dataSource, fields)));
  await orderChanges.commitChanges(async () => orders.map((order) => order.documentNumber));

  /** `beforeCommit` runs while the transaction is open. */
  function updateOrder(documentNumber, fields, beforeCommit = async () => {}) {
    return orderChanges.commitChanges(async (manager) => {
      await manager.update(OrderEntity, { documentNumber }, fields);
      await beforeCommit();
      return [documentNumber];
    });
  }
  return { ...testApp, updateOrder };
}

export function createNumberedOrders(count) {
  return Array.from({ length: count }, (_, index) => ({ eoNumber: 90001 + index }));
}
