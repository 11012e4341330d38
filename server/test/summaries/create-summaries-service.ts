import { OrderChangesService } from '../../src/orders/order-changes.service.js';
import { SummariesService } from '../../src/summaries/summaries.service.js';
import { insertOrder } from '../support/stored-orders.js';
import { createTestDatabase } from '../support/test-database.js';
import { createMockModel, SENTENCE_TEXTS } from './scripted-replies.js';

export const NOW = new Date('2030-03-06T12:00:00Z');
export const REFUSAL = { outcome: 'refused', reason: 'Declined.' } as const;

/** Creates the service on a new database with one pending order for each of `eoNumbers`. */
export async function createSummariesService(eoNumbers = [90001]) {
  const { dataSource } = await createTestDatabase();
  for (const eoNumber of eoNumbers)
    await insertOrder(dataSource, { eoNumber, paragraphTexts: SENTENCE_TEXTS });
  const model = createMockModel();
  const service = new SummariesService(dataSource, new OrderChangesService(dataSource), model, {
    getNow: () => NOW,
  });
  return { dataSource, model, service };
}
