import { Injectable } from '@nestjs/common';
import { Any, DataSource, type EntityManager } from 'typeorm';
import { lockInstalls } from './installs.repository.js';
import { PendingDeliveryEntity } from './pending-delivery.entity.js';

const BATCH_SIZE = 1000;
/** Longer than the request timeouts of one send. */
const LEASE_SECONDS = 60;

const INSERT_DELIVERIES = `
  WITH inserted AS (
    INSERT INTO pending_deliveries ("documentNumber", "installId", "batchIndex")
    SELECT $1, "installId", (row_number() OVER (ORDER BY "installId") - 1) / ${BATCH_SIZE}
    FROM installs
    WHERE topics = '{}' OR topics && $2
    RETURNING "documentNumber", "batchIndex"
  )
  SELECT DISTINCT "documentNumber", "batchIndex" FROM inserted`;

const LEASE_DELIVERIES = `
  WITH leased AS (
    UPDATE pending_deliveries
    SET "leaseExpiresAt" = now() + interval '${LEASE_SECONDS} seconds'
    WHERE "documentNumber" = $1 AND "batchIndex" = $2 AND "installId" = ANY($3)
      AND ("leaseExpiresAt" IS NULL OR "leaseExpiresAt" <= now())
    RETURNING "installId"
  )
  SELECT "installId", token FROM leased JOIN installs USING ("installId")`;

const DELETE_EXPIRED_DELIVERIES = `
  DELETE FROM pending_deliveries
  WHERE "documentNumber" IN (
    SELECT "documentNumber" FROM alert_decisions JOIN orders USING ("documentNumber") WHERE "publishedAt" <= $1
  )`;

/** The data of one job. It holds no installId or token, because the job queue archives finished jobs. */
export interface DeliveryBatch {
  documentNumber: string;
  batchIndex: number;
}

interface Recipient {
  installId: string;
  token: string;
}

@Injectable()
export class DeliveriesRepository {
  constructor(private readonly dataSource: DataSource) {}

  /** Inserts a delivery for each install that follows one of `topics`, or no topic at all. */
  async insertDeliveries(
    manager: EntityManager,
    documentNumber: string,
    topics: string[],
  ): Promise<DeliveryBatch[]> {
    // An install deleted during the insert would violate the foreign key.
    await lockInstalls(manager);
    return manager.query(INSERT_DELIVERIES, [documentNumber, topics]);
  }

  async findInstallIds(batch: DeliveryBatch): Promise<string[]> {
    const deliveries = await this.dataSource.manager.findBy(PendingDeliveryEntity, batch);
    return deliveries.map(({ installId }) => installId);
  }

  /** Leases the deliveries to `installIds`, omitting those that are finished or leased by another worker. */
  leaseDeliveries({ documentNumber, batchIndex }: DeliveryBatch, installIds: string[]): Promise<Recipient[]> {
    return this.dataSource.query(LEASE_DELIVERIES, [documentNumber, batchIndex, installIds]);
  }

  async releaseDeliveries(batch: DeliveryBatch, recipients: Recipient[]): Promise<void> {
    const installId = Any(recipients.map((recipient) => recipient.installId));
    await this.dataSource.manager.update(
      PendingDeliveryEntity,
      { ...batch, installId },
      { leaseExpiresAt: null },
    );
  }

  async deleteDeliveries(batch: DeliveryBatch, recipients: Recipient[]): Promise<void> {
    const installId = Any(recipients.map((recipient) => recipient.installId));
    await this.dataSource.manager.delete(PendingDeliveryEntity, { ...batch, installId });
  }

  /** Deletes the deliveries of the orders published at or before `windowStart`. */
  async deleteExpiredDeliveries(windowStart: Date): Promise<void> {
    await this.dataSource.query(DELETE_EXPIRED_DELIVERIES, [windowStart]);
  }
}
