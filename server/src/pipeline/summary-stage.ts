import { Injectable, Logger } from '@nestjs/common';
import { DataSource, type FindOperator, LessThan, MoreThanOrEqual } from 'typeorm';
import { OrderEntity } from '../orders/order.entity.js';
import { AlertsService } from '../push/alerts.service.js';
import { ModelUnavailableError } from '../summaries/language-model.js';
import { SummariesService } from '../summaries/summaries.service.js';
import { getErrorMessage } from '../utils/error-message.js';
import type { PipelineRun } from './pipeline-run.js';

/** Summarizes pending orders, newest first, and enqueues the alerts that follow from their summaries. */
@Injectable()
export class SummaryStage {
  private readonly logger = new Logger(SummaryStage.name);

  constructor(
    private readonly dataSource: DataSource,
    private readonly summaries: SummariesService,
    private readonly alerts: AlertsService,
  ) {}

  async summarizeRecentOrders(run: PipelineRun, recentStartDate: string): Promise<void> {
    // An earlier run may have been killed between a summary and its alert.
    await this.enqueueAlerts(run);
    await this.summarizeOrders(run, MoreThanOrEqual(recentStartDate));
  }

  summarizeOlderOrders(run: PipelineRun, recentStartDate: string): Promise<void> {
    return this.summarizeOrders(run, LessThan(recentStartDate));
  }

  private async summarizeOrders(run: PipelineRun, publicationDate: FindOperator<string>): Promise<void> {
    const { signal, report } = run;
    const documentNumbers = await this.findPendingDocumentNumbers(publicationDate);

    for (const [index, documentNumber] of documentNumbers.entries()) {
      if (!report.isModelAvailable) return;
      signal.throwIfAborted();
      const outcome = await this.summarizeOrder(run, documentNumber);
      this.logger.log(`Summary ${index + 1} of ${documentNumbers.length} (${documentNumber}): ${outcome}`);
      if (outcome === 'failed') report.failedSummaryCount += 1;
      if (outcome === 'ready') {
        report.readySummaryCount += 1;
        await this.enqueueAlerts(run);
      }
    }
  }

  /** An error that is specific to one order leaves it `pending` and does not block the older ones. */
  private async summarizeOrder({ locks, signal, report }: PipelineRun, documentNumber: string) {
    const lockName = `summary-${documentNumber}`;
    if (!(await locks.tryAcquireLock(lockName))) return 'skipped';
    try {
      return await this.summaries.summarizeOrder(documentNumber, signal);
    } catch (error) {
      signal.throwIfAborted();
      if (error instanceof ModelUnavailableError) report.isModelAvailable = false;
      this.logger.error(`Cannot summarize ${documentNumber}: ${getErrorMessage(error)}`);
      return 'pending';
    } finally {
      await locks.releaseLock(lockName);
    }
  }

  private async findPendingDocumentNumbers(publicationDate: FindOperator<string>): Promise<string[]> {
    const pendingDocumentNumbers = await this.summaries.findPendingDocumentNumbers();
    const orders = await this.dataSource.manager.find(OrderEntity, {
      select: { documentNumber: true },
      where: { publicationDate },
    });
    const documentNumbersInRange = new Set(orders.map((order) => order.documentNumber));
    return pendingDocumentNumbers.filter((documentNumber) => documentNumbersInRange.has(documentNumber));
  }

  private async enqueueAlerts({ report }: PipelineRun): Promise<void> {
    report.alertCount += await this.alerts.enqueueBreakingAlerts();
  }
}
