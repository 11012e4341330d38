import { isDeepStrictEqual } from 'node:util';
import { Injectable, Logger } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Clock } from '../clock/clock.js';
import { OrderChangesService } from '../orders/order-changes.service.js';
import { OrderEntity } from '../orders/order.entity.js';
import { formatIssues } from '../utils/error-message.js';
import { splitIntoBatches } from '../utils/split-into-batches.js';
import { FederalRegisterClient } from './federal-register-client.js';
import { mergeRecords, METADATA_COLUMNS, type OrderMetadata } from './merge-records.js';
import { type OrderRecord, orderRecordSchema } from './order-record.js';
import { getLatestPublicationDate, getPublishedAt } from './publication-time.js';

/** Keeps one statement below PostgreSQL's limit of 65,535 parameters. */
const UPSERT_BATCH_SIZE = 500;

const RESET_TEXT_STATUS = `UPDATE orders SET "textStatus" = 'pending' WHERE "documentNumber" = ANY($1)`;

@Injectable()
export class OrderImportService {
  private readonly logger = new Logger(OrderImportService.name);

  constructor(
    private readonly client: FederalRegisterClient,
    private readonly orderChanges: OrderChangesService,
    private readonly clock: Clock,
  ) {}

  /**
   * Stores the metadata of published orders in one transaction and returns the number of new or changed
   * orders. Never deletes an order, so an empty or incomplete response loses nothing.
   */
  async importOrders(minPublicationDate: string | undefined, signal: AbortSignal): Promise<number> {
    const apiRecords = await this.client.fetchRecords(minPublicationDate, signal);
    if (apiRecords.length === 0) this.logger.warn('The Federal Register returned no records');

    const now = this.clock.getNow();
    const latestPublicationDate = getLatestPublicationDate(now);
    const records = apiRecords
      .flatMap((apiRecord) => this.validateRecord(apiRecord) ?? [])
      .filter((record) => record.publication_date <= latestPublicationDate);
    const documentNumbers = await this.orderChanges.commitChanges((manager) =>
      this.storeRecords(manager, records, now),
    );
    return documentNumbers.length;
  }

  private validateRecord(apiRecord: unknown): OrderRecord | undefined {
    const { data, error } = orderRecordSchema.safeParse(apiRecord);
    if (error)
      this.logSkippedRecord((apiRecord as Partial<OrderRecord> | null)?.document_number, formatIssues(error));
    return data;
  }

  private async storeRecords(
    manager: EntityManager,
    records: OrderRecord[],
    fetchedAt: Date,
  ): Promise<string[]> {
    const rows: OrderMetadata[] = await manager.find(OrderEntity, { select: METADATA_COLUMNS });
    // Copied to plain objects, because isDeepStrictEqual also compares prototypes.
    const storedOrders = new Map(rows.map((row) => [row.documentNumber, { ...row }]));
    const { orders, skippedRecords } = mergeRecords([...storedOrders.values()], records);
    for (const { documentNumber, reason } of skippedRecords) this.logSkippedRecord(documentNumber, reason);

    const changedOrders = orders.filter(
      (order) => !isDeepStrictEqual(order, storedOrders.get(order.documentNumber)),
    );
    const changedRows = changedOrders.map((order) => ({
      ...order,
      publishedAt: getPublishedAt(order.publicationDate),
      fetchedAt,
    }));
    for (const batch of splitIntoBatches(changedRows, UPSERT_BATCH_SIZE)) {
      await manager.upsert(OrderEntity, batch, ['documentNumber']);
    }

    const ordersWithNewSource = changedOrders.filter(({ documentNumber, textSource }) => {
      const storedOrder = storedOrders.get(documentNumber);
      return storedOrder && !isDeepStrictEqual(textSource, storedOrder.textSource);
    });
    await manager.query(RESET_TEXT_STATUS, [ordersWithNewSource.map((order) => order.documentNumber)]);
    return changedOrders.map((order) => order.documentNumber);
  }

  private logSkippedRecord(documentNumber: unknown, reason: string): void {
    this.logger.warn(`Skipped record ${JSON.stringify(documentNumber)}: ${reason}`);
  }
}
