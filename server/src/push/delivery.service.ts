import { Injectable, Logger } from '@nestjs/common';
import { Any, DataSource } from 'typeorm';
import { Clock } from '../clock/clock.js';
import { OrderEntity } from '../orders/order.entity.js';
import { splitIntoBatches } from '../utils/split-into-batches.js';
import { buildBreakingAlert } from './breaking-alert.js';
import { DeliveriesRepository, type DeliveryBatch } from './deliveries.repository.js';
import { InstallsRepository } from './installs.repository.js';
import { type BreakingAlert, PushService, type SendResult } from './push-service.js';
import { findInvalidTokens, formatResultCounts } from './send-results.js';

/** The concurrent requests of one worker, and so the most alerts that its crash can repeat. */
const CHUNK_SIZE = 100;

@Injectable()
export class DeliveryService {
  private readonly logger = new Logger(DeliveryService.name);

  constructor(
    private readonly dataSource: DataSource,
    private readonly deliveries: DeliveriesRepository,
    private readonly installs: InstallsRepository,
    private readonly pushService: PushService,
    private readonly clock: Clock,
  ) {}

  /** Sends the pending deliveries of `batch`. Throws if any remains pending before the alert has expired. */
  async deliverBatch(batch: DeliveryBatch): Promise<void> {
    const { documentNumber, batchIndex } = batch;
    const batchLabel = `Alert ${documentNumber}, batch ${batchIndex}`;
    const order = await this.dataSource.manager.findOneByOrFail(OrderEntity, { documentNumber });
    const alert = buildBreakingAlert(order);
    const installIds = await this.deliveries.findInstallIds(batch);

    const results: SendResult[] = [];
    for (const chunk of splitIntoBatches(installIds, CHUNK_SIZE)) {
      if (this.clock.getNow() >= alert.expiresAt) {
        this.logger.warn(`${batchLabel}: expired after ${results.length} of ${installIds.length} deliveries`);
        return;
      }
      results.push(...(await this.deliverChunk(batch, chunk, alert)));
    }

    const hasFailures = results.some(({ outcome }) => outcome !== 'sent' && outcome !== 'invalid_token');
    this.logger[hasFailures ? 'warn' : 'log'](`${batchLabel}: ${formatResultCounts(results)}`);

    const pendingCount = (await this.deliveries.findInstallIds(batch)).length;
    if (pendingCount > 0) throw new Error(`${batchLabel}: ${pendingCount} deliveries remain pending`);
  }

  private async deliverChunk(
    batch: DeliveryBatch,
    installIds: string[],
    alert: BreakingAlert,
  ): Promise<SendResult[]> {
    const recipients = await this.deliveries.leaseDeliveries(batch, installIds);
    const results = await Promise.all(
      recipients.map(async (recipient) => ({
        ...recipient,
        ...(await this.pushService.sendBreaking(recipient.token, alert)),
      })),
    );

    const finishedResults = results.filter(({ outcome }) => outcome !== 'temporary_failure');
    await this.deliveries.deleteDeliveries(batch, finishedResults);

    const retryableResults = results.filter(({ outcome }) => outcome === 'temporary_failure');
    if (retryableResults.length > 0) await this.deliveries.releaseDeliveries(batch, retryableResults);

    // Deleting by token spares an install that registered a new token during the request.
    const invalidTokens = findInvalidTokens(results);
    if (invalidTokens.length > 0) await this.installs.deleteInstalls({ token: Any(invalidTokens) });
    return results;
  }
}
