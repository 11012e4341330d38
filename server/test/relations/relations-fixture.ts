import { FakeEmbeddingModel } from '../../dev/fake-embedding-model.js';
import { OrderTextEntity } from '../../src/order-text/order-text.entity.js';
import { OrderChangesService } from '../../src/orders/order-changes.service.js';
import { OrderEntity } from '../../src/orders/order.entity.js';
import { LegalRelationsService } from '../../src/relations/legal-relations.service.js';
import { RelationEntity } from '../../src/relations/relation.entity.js';
import { SimilarOrdersService } from '../../src/relations/similar-orders.service.js';
import { EmbeddingsService } from '../../src/relations/similarity/embeddings.service.js';
import { insertOrder } from '../support/stored-orders.js';
import { createTestDatabase } from '../support/test-database.js';

/** Returns both relation services on an empty database, with helpers that address orders by number. */
export async function createRelationsFixture() {
  const { dataSource } = await createTestDatabase();
  const { manager } = dataSource;
  const orderChanges = new OrderChangesService(dataSource);
  const legalRelations = new LegalRelationsService(dataSource, orderChanges);

  return {
    dataSource,
    manager,
    updateLegalRelations: () => legalRelations.updateLegalRelations(),
    updateSimilarOrders: (model = new FakeEmbeddingModel()) =>
      new SimilarOrdersService(
        dataSource,
        new EmbeddingsService(dataSource, model),
        orderChanges,
      ).updateSimilarOrders(),
    /** Inserts an order, or replaces its text and notes. */
    storeOrder: async (eoNumber: number, text: string, dispositionNotes: string | null = null) => {
      const documentNumber = `2030-${eoNumber}`;
      await manager.delete(OrderTextEntity, { documentNumber });
      await insertOrder(dataSource, { eoNumber, title: 'Order', paragraphTexts: [text], dispositionNotes });
      await orderChanges.commitChanges(() => Promise.resolve([documentNumber]));
    },
    findOrder: (eoNumber: number) => manager.findOneByOrFail(OrderEntity, { eoNumber }),
    listStoredRelations: async () => {
      const relations = await manager.find(RelationEntity);
      return relations
        .map(({ fromEoNumber, type, toEoNumber }) => `${fromEoNumber} ${type} ${toEoNumber}`)
        .sort();
    },
  };
}
