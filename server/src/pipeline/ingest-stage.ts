import { Injectable, Logger } from '@nestjs/common';
import { DataSource, type FindOperator, In, LessThan, MoreThanOrEqual } from 'typeorm';
import { OrderImportService } from '../federal-register/order-import.service.js';
import { OrderTextService } from '../order-text/order-text.service.js';
import { OrderEntity } from '../orders/order.entity.js';
import { addDays } from '../utils/calendar-date.js';
import { getErrorMessage } from '../utils/error-message.js';
import type { PipelineRun } from './pipeline-run.js';

/** Exceeds the 72-hour Breaking window, and covers records that reach the API some days late. */
const RECENT_DAY_COUNT = 7;
/** More than one, so that a single document that always fails cannot block the others. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;
const PROGRESS_INTERVAL = 100;

/** The steps that request data from the Federal Register. */
@Injectable()
export class IngestStage {
  private readonly logger = new Logger(IngestStage.name);

  constructor(
    private readonly dataSource: DataSource,
    private readonly orderImport: OrderImportService,
    private readonly orderText: OrderTextService,
  ) {}

  /**
   * Returns the first publication date that counts as recent, or undefined when no order is stored. It is
   * relative to the newest stored order rather than to today, so a poll catches up after any outage.
   */
  async findRecentStartDate(): Promise<string | undefined> {
    const [newestOrder] = await this.dataSource.manager.find(OrderEntity, {
      order: { publicationDate: 'DESC' },
      take: 1,
    });
    return newestOrder && addDays(newestOrder.publicationDate, -RECENT_DAY_COUNT);
  }

  async importOrders({ scope, signal, report }: PipelineRun): Promise<void> {
    const minPublicationDate = scope === 'recent' ? await this.findRecentStartDate() : undefined;
    try {
      report.importedOrderCount = await this.orderImport.importOrders(minPublicationDate, signal);
      if (report.importedOrderCount > 0)
        this.logger.log(`Imported ${report.importedOrderCount} new or changed orders`);
    } catch (error) {
      signal.throwIfAborted();
      report.isUpstreamAvailable = false;
      this.logger.error(`Import failed, the stored orders are unchanged: ${getErrorMessage(error)}`);
    }
  }

  downloadRecentTexts(run: PipelineRun, recentStartDate: string): Promise<void> {
    return this.downloadTexts(run, MoreThanOrEqual(recentStartDate), ['pending', 'failed']);
  }

  downloadOlderTexts(run: PipelineRun, recentStartDate: string): Promise<void> {
    return this.downloadTexts(
      run,
      LessThan(recentStartDate),
      run.scope === 'complete' ? ['pending', 'failed'] : ['pending'],
    );
  }

  private async downloadTexts(
    run: PipelineRun,
    publicationDate: FindOperator<string>,
    textStatuses: OrderEntity['textStatus'][],
  ): Promise<void> {
    const { signal, report } = run;
    if (!report.isUpstreamAvailable) return;
    const orders = await this.dataSource.manager.find(OrderEntity, {
      select: { documentNumber: true, textSource: true, textStatus: true },
      where: { publicationDate, textStatus: In(textStatuses) },
      // `pending` before `failed`, so retries never delay a first attempt.
      order: { textStatus: 'DESC', publicationDate: 'DESC', documentNumber: 'DESC' },
    });

    for (const [index, order] of orders.entries()) {
      signal.throwIfAborted();
      if (index % PROGRESS_INTERVAL === 0)
        this.logger.log(`Downloading text ${index + 1} of ${orders.length}`);
      const outcome = await this.orderText.downloadText(order, signal);
      if (outcome === 'stored') report.downloadedTextCount += 1;
      else report.failedDownloadCount += 1;

      run.consecutiveFailureCount = outcome === 'unavailable' ? run.consecutiveFailureCount + 1 : 0;
      if (outcome === 'rate_limited' || run.consecutiveFailureCount === MAX_CONSECUTIVE_FAILURE_COUNT) {
        report.isUpstreamAvailable = false;
        this.logger.error(
          `Upstream is ${outcome}; ${orders.length - index - 1} texts are left for a later run`,
        );
        return;
      }
    }
  }
}
