import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { OrderChangesService } from '../orders/order-changes.service.js';
import { OrderEntity } from '../orders/order.entity.js';
import { DatasetChangeDetector } from './dataset-change-detector.js';
import { deriveLegalStatuses } from './legal-status.js';
import { SEQUENCE_COLUMNS } from './order-sequence.js';
import { getPairKey } from './relation-keys.js';
import { RelationEntity } from './relation.entity.js';
import { replaceRelations } from './replace-relations.js';
import { resolveLegalRelations } from './resolve-legal-relations.js';
import { EXTRACTOR_VERSION, extractTextRelations } from './text-extraction/extract-text-relations.js';
import { TextRelationsEntity } from './text-relations.entity.js';
import { updateDerivedRows } from './update-derived-rows.js';

const EXTRACTION_BATCH_SIZE = 25;

const UPDATE_STATUSES = `
  UPDATE orders SET "legalStatus" = next."legalStatus", "statusCause" = next."statusCause"
  FROM jsonb_populate_recordset(NULL::orders, $1) AS next
  WHERE orders."documentNumber" = next."documentNumber"`;

@Injectable()
export class LegalRelationsService {
  private readonly changeDetector: DatasetChangeDetector;

  constructor(
    private readonly dataSource: DataSource,
    private readonly orderChanges: OrderChangesService,
  ) {
    this.changeDetector = new DatasetChangeDetector(dataSource);
  }

  /**
   * Recomputes all legal relations and statuses from the stored notes and texts, so the result does not
   * depend on import order. Writes only differences and returns the number of changed orders.
   */
  updateLegalRelations(): Promise<number> {
    return this.changeDetector.runIfChanged(() => this.recomputeRelations());
  }

  private async recomputeRelations(): Promise<number> {
    await this.extractPendingTexts();

    const changedDocumentNumbers = await this.orderChanges.commitChanges(async (manager) => {
      const orders = await this.loadOrders(manager);
      const legalRelations = resolveLegalRelations(orders);
      const relationChanges = await this.writeRelations(manager, legalRelations);
      const statusChanges = await this.writeStatuses(manager, orders, legalRelations);
      return [...new Set([...relationChanges, ...statusChanges])];
    });
    return changedDocumentNumbers.length;
  }

  private extractPendingTexts(): Promise<void> {
    return updateDerivedRows(this.dataSource, {
      entity: TextRelationsEntity,
      outdatedCondition: 'derived.extractorVersion < :version',
      parameters: { version: EXTRACTOR_VERSION },
      batchSize: EXTRACTION_BATCH_SIZE,
      deriveRows: (texts) =>
        texts.map(({ documentNumber, paragraphs }) => ({
          documentNumber,
          relations: extractTextRelations(paragraphs),
          extractorVersion: EXTRACTOR_VERSION,
        })),
    });
  }

  private async loadOrders(manager: EntityManager) {
    const orders = await manager.find(OrderEntity, {
      select: { ...SEQUENCE_COLUMNS, dispositionNotes: true, legalStatus: true, statusCause: true },
      order: { documentNumber: 'ASC' },
    });
    const extractions = await manager.find(TextRelationsEntity);
    const textRelations = new Map(extractions.map((row) => [row.documentNumber, row.relations]));
    return orders.map((order) => ({
      ...order,
      textRelations: textRelations.get(order.documentNumber) ?? [],
    }));
  }

  /** Also deletes the `similar` relation of a pair that has gained a legal relation. */
  private async writeRelations(manager: EntityManager, legalRelations: RelationEntity[]): Promise<string[]> {
    const storedRelations = await manager.find(RelationEntity);
    const legalPairKeys = new Set(legalRelations.map(getPairKey));
    const similarRelations = storedRelations.filter(
      (relation) => relation.type === 'similar' && !legalPairKeys.has(getPairKey(relation)),
    );
    return replaceRelations(manager, storedRelations, [...legalRelations, ...similarRelations]);
  }

  private async writeStatuses(
    manager: EntityManager,
    orders: OrderEntity[],
    legalRelations: RelationEntity[],
  ): Promise<string[]> {
    const statuses = deriveLegalStatuses(orders, legalRelations);
    const changes = orders.flatMap(({ documentNumber, legalStatus, statusCause }) => {
      const status = statuses.get(documentNumber);
      return isDeepStrictEqual(status, { legalStatus, statusCause }) ? [] : [{ documentNumber, ...status }];
    });
    if (changes.length > 0) await manager.query(UPDATE_STATUSES, [JSON.stringify(changes)]);
    return changes.map((change) => change.documentNumber);
  }
}
