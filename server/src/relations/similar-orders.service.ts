import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { OrderChangesService } from '../orders/order-changes.service.js';
import { OrderEntity } from '../orders/order.entity.js';
import { DatasetChangeDetector } from './dataset-change-detector.js';
import { SEQUENCE_COLUMNS } from './order-sequence.js';
import { RelationEntity } from './relation.entity.js';
import { replaceRelations } from './replace-relations.js';
import { EmbeddingsService } from './similarity/embeddings.service.js';
import type { NeighborLists } from './similarity/nearest-neighbors.js';
import { selectSimilarRelations } from './similarity/select-similar-relations.js';

/** Advisory locks span the database, so the key is the table's OID, which differs between schemas. */
const TRY_LOCK = `SELECT 1 WHERE pg_try_advisory_xact_lock('embeddings'::regclass::oid::bigint)`;

@Injectable()
export class SimilarOrdersService {
  private readonly changeDetector: DatasetChangeDetector;

  constructor(
    private readonly dataSource: DataSource,
    private readonly embeddings: EmbeddingsService,
    private readonly orderChanges: OrderChangesService,
  ) {
    this.changeDetector = new DatasetChangeDetector(dataSource);
  }

  /**
   * Embeds new texts, updates the `similar` relations and returns the number of changed orders.
   * Returns 0 while another run does the same work. Rejects when `signal` aborts.
   * @throws ModelUnavailableError, leaving the stored relations unchanged.
   */
  updateSimilarOrders(signal?: AbortSignal): Promise<number> {
    // This transaction only holds the lock. Each step commits on its own, so a failure keeps earlier work.
    return this.dataSource.transaction(async (lockManager) => {
      const acquiredLocks = await lockManager.query<unknown[]>(TRY_LOCK);
      if (acquiredLocks.length === 0) return 0;
      return this.changeDetector.runIfChanged(() => this.recomputeRelations(signal));
    });
  }

  private async recomputeRelations(signal?: AbortSignal): Promise<number> {
    await this.embeddings.embedPendingTexts(signal);
    const neighborLists = await this.embeddings.updateNeighborLists(signal);
    const changedDocumentNumbers = await this.writeSimilarRelations(neighborLists);
    return changedDocumentNumbers.length;
  }

  private writeSimilarRelations(neighborLists: NeighborLists): Promise<string[]> {
    return this.orderChanges.commitChanges(async (manager) => {
      const orders = await manager.find(OrderEntity, {
        select: SEQUENCE_COLUMNS,
        order: { documentNumber: 'ASC' },
      });
      const relations = await manager.find(RelationEntity);
      const legalRelations = relations.filter((relation) => relation.type !== 'similar');
      const similarRelations = relations.filter((relation) => relation.type === 'similar');
      return replaceRelations(
        manager,
        similarRelations,
        selectSimilarRelations(orders, neighborLists, legalRelations),
      );
    });
  }
}
