import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../clock/clock.js';
import { ServerConfig } from '../config/server-config.js';
import { BREAKING_WINDOW_MS, MIN_BREAKING_IMPACT_SCORE } from './breaking-alert.js';
import { DeliveriesRepository } from './deliveries.repository.js';
import { DeliveryQueue } from './delivery-queue.js';

const SELECT_UNDECIDED_ORDERS = `
  SELECT "documentNumber", content -> 'impactScore' AS "impactScore", content -> 'topics' AS topics
  FROM orders
  JOIN summaries USING ("documentNumber")
  LEFT JOIN alert_decisions USING ("documentNumber")
  WHERE "publishedAt" > $1 AND "publishedAt" <= $2 AND content IS NOT NULL AND "decidedAt" IS NULL
  ORDER BY "publishedAt", "documentNumber"`;

const INSERT_DECISION = `
  INSERT INTO alert_decisions ("documentNumber", "isBreaking", "decidedAt") VALUES ($1, $2, $3)
  ON CONFLICT DO NOTHING
  RETURNING "documentNumber"`;

interface UndecidedOrder {
  documentNumber: string;
  impactScore: number;
  topics: string[];
}

@Injectable()
export class AlertsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly deliveries: DeliveriesRepository,
    private readonly deliveryQueue: DeliveryQueue,
    private readonly clock: Clock,
    private readonly config: ServerConfig,
  ) {}

  /**
   * Evaluates each order in the Breaking window whose summary is ready for the first time.
   * Returns the number of those orders that are Breaking.
   */
  async enqueueBreakingAlerts(): Promise<number> {
    const now = this.clock.getNow();
    const windowStart = new Date(now.getTime() - BREAKING_WINDOW_MS);
    await this.deliveries.deleteExpiredDeliveries(windowStart);

    const orders = await this.dataSource.query<UndecidedOrder[]>(SELECT_UNDECIDED_ORDERS, [windowStart, now]);
    let alertCount = 0;
    for (const order of orders) {
      if (await this.decideAlert(order, now)) alertCount += 1;
    }

    // `npm run pipeline` starts no workers, and a deployment that schedules it may have none elsewhere.
    if (!this.config.isPipelineEnabled) await this.deliveryQueue.drainQueue();
    return alertCount;
  }

  /** Commits the decision, deliveries and jobs together. Returns true if this call enqueued an alert. */
  private decideAlert({ documentNumber, impactScore, topics }: UndecidedOrder, now: Date): Promise<boolean> {
    const isBreaking = impactScore >= MIN_BREAKING_IMPACT_SCORE;
    return this.dataSource.transaction(async (manager) => {
      const insertedRows = await manager.query<unknown[]>(INSERT_DECISION, [documentNumber, isBreaking, now]);
      if (insertedRows.length === 0 || !isBreaking) return false;

      const batches = await this.deliveries.insertDeliveries(manager, documentNumber, topics);
      await this.deliveryQueue.enqueueBatches(manager, batches);
      return true;
    });
  }
}
