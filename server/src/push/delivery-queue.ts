import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import PgBoss from 'pg-boss';
import { DataSource, type EntityManager } from 'typeorm';
import { ServerConfig } from '../config/server-config.js';
import { runWithSetupLock } from '../job-queue/setup-lock.js';
import { getErrorMessage } from '../utils/error-message.js';
import type { DeliveryBatch } from './deliveries.repository.js';
import { DeliveryService } from './delivery.service.js';

const QUEUE_NAME = 'alert-delivery';
const WORKER_COUNT = 4;

const JOB_OPTIONS = {
  /** The job of a killed worker is retried after this timeout. Leases make an overlap with a slow one safe. */
  expireInSeconds: 60,
  /** 15 delays that double from 10 seconds outlast the Breaking window. */
  retryLimit: 15,
  retryDelay: 10,
  retryBackoff: true,
};

@Injectable()
export class DeliveryQueue implements OnModuleInit {
  private readonly logger = new Logger(DeliveryQueue.name);

  constructor(
    private readonly jobQueue: PgBoss,
    private readonly dataSource: DataSource,
    private readonly deliveryService: DeliveryService,
    private readonly config: ServerConfig,
  ) {}

  async onModuleInit(): Promise<void> {
    await runWithSetupLock(this.dataSource, () => this.jobQueue.createQueue(QUEUE_NAME));
    if (!this.config.isPipelineEnabled) return;

    for (let index = 0; index < WORKER_COUNT; index += 1) {
      await this.jobQueue.work<DeliveryBatch>(QUEUE_NAME, async (jobs) => {
        for (const job of jobs) await this.runJob(job);
      });
    }
  }

  /** Inserts one job for each batch, in the transaction of `manager`. */
  async enqueueBatches(manager: EntityManager, batches: DeliveryBatch[]): Promise<void> {
    const db: PgBoss.Db = {
      executeSql: async (sql, values) => ({ rows: await manager.query<unknown[]>(sql, values) }),
    };
    const jobs = batches.map((data) => ({ name: QUEUE_NAME, data, ...JOB_OPTIONS }));
    await this.jobQueue.insert(jobs, { db });
  }

  /** Runs jobs until none is due, for a process that has no workers. */
  async drainQueue(): Promise<void> {
    for (;;) {
      const jobs = await this.jobQueue.fetch<DeliveryBatch>(QUEUE_NAME, { batchSize: WORKER_COUNT });
      if (jobs.length === 0) return;
      await Promise.all(
        jobs.map((job) =>
          this.runJob(job).then(
            () => this.jobQueue.complete(QUEUE_NAME, job.id),
            () => this.jobQueue.fail(QUEUE_NAME, job.id),
          ),
        ),
      );
    }
  }

  private async runJob(job: PgBoss.Job<DeliveryBatch>): Promise<void> {
    try {
      await this.deliveryService.deliverBatch(job.data);
    } catch (error) {
      // pg-boss stores the thrown error, and the properties of a query error include tokens and installIds.
      const message = getErrorMessage(error);
      this.logger.warn(`Delivery job failed. ${message}`);
      throw new Error(message);
    }
  }
}
