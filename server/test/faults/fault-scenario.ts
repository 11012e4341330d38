import { createBreakingApp } from '../support/breaking-app.js';
import { createDatedRecord, createRecord } from '../support/federal-register-records.js';

/** Publishes orders that exercise every stage: two old similar ones, and a new one that revokes one of them. */
export function publishScenario(upstream) {
  upstream.pageSize = 2;
  upstream.records = [
    createDatedRecord(90001, '2020-01-06'),
    createDatedRecord(90002, '2025-01-06'),
    createRecord(90003),
  ];
  upstream.texts.set('2030-90003', [
    'Section 1. Revocation. Executive Order 90001 is hereby revoked.',
    'Sec. 2. Report. Within 60 days of the date of this order, the Secretary shall count the lighthouses.',
  ]);
}

/** Returns everything that the API serves, apart from `updatedAt`. */
export async function readAllData({ syncOrders, getOrder }) {
  const { orders } = await syncOrders();
  const details = await Promise.all(orders.map((order) => getOrder(order.documentNumber)));
  return details.map((detail) => ({ ...detail, updatedAt: undefined }));
}

let undisturbedData;

/** Returns the data of one run without faults, computed once per test file. */
export async function getUndisturbedData() {
  if (!undisturbedData) {
    const testApp = await createBreakingApp();
    publishScenario(testApp.upstream);
    await testApp.runPipeline();
    undisturbedData = await readAllData(testApp);
  }
  return undisturbedData;
}
