import { Injectable, Logger } from '@nestjs/common';
import { DataSource, type ObjectLiteral } from 'typeorm';
import { Clock } from '../clock/clock.js';
import { normalizeText } from '../order-text/normalize-text.js';
import { OrderTextEntity } from '../order-text/order-text.entity.js';
import { OrderChangesService } from '../orders/order-changes.service.js';
import { OrderEntity } from '../orders/order.entity.js';
import { generateSummary, type SummaryResult } from './generate-summary.js';
import { LanguageModel } from './language-model.js';
import { SummaryEntity } from './summary.entity.js';
import { PROMPT_VERSION } from './summary-instructions.js';

/** `skipped`: the order has no text, its text was replaced meanwhile, or it is already summarized. */
type SummaryOutcome = 'ready' | 'failed' | 'skipped';

@Injectable()
export class SummariesService {
  private readonly logger = new Logger(SummariesService.name);

  constructor(
    private readonly dataSource: DataSource,
    private readonly orderChanges: OrderChangesService,
    private readonly languageModel: LanguageModel,
    private readonly clock: Clock,
  ) {}

  findPendingDocumentNumbers(): Promise<string[]> {
    return this.findDocumentNumbers('summary.documentNumber IS NULL');
  }

  findFailedDocumentNumbers(): Promise<string[]> {
    return this.findDocumentNumbers('summary.documentNumber IS NOT NULL AND summary.content IS NULL');
  }

  /** Finds the summaries made by another model or an earlier prompt. */
  findOutdatedDocumentNumbers(): Promise<string[]> {
    return this.findDocumentNumbers('summary.model <> :model OR summary.promptVersion < :promptVersion', {
      model: this.languageModel.name,
      promptVersion: PROMPT_VERSION,
    });
  }

  /** `identifier` is a document number or an executive order number. */
  findMatchingDocumentNumbers(identifier: string): Promise<string[]> {
    return this.findDocumentNumbers(':identifier IN (order.documentNumber, CAST(order.eoNumber AS text))', {
      identifier,
    });
  }

  /**
   * Summarizes a pending order.
   * @throws ModelUnavailableError, or an abort error once `signal` is aborted. The order stays pending.
   */
  async summarizeOrder(documentNumber: string, signal?: AbortSignal): Promise<SummaryOutcome> {
    if (await this.dataSource.manager.existsBy(SummaryEntity, { documentNumber })) return 'skipped';
    return this.regenerateSummary(documentNumber, signal);
  }

  /** Like `summarizeOrder`, for an order in any state. A ready summary is replaced only by a valid one. */
  async regenerateSummary(documentNumber: string, signal?: AbortSignal): Promise<SummaryOutcome> {
    const order = await this.dataSource.manager.findOneBy(OrderEntity, { documentNumber });
    const text = await this.dataSource.manager.findOneBy(OrderTextEntity, { documentNumber });
    if (!order || !text) return 'skipped';

    const summary = this.buildEntity(
      documentNumber,
      await generateSummary(this.languageModel, order, text, signal),
    );
    if (!summary.content) this.logger.warn(`Summary of ${documentNumber} failed. ${summary.failureReason}`);
    return this.storeSummary(summary, text.textHash);
  }

  private buildEntity(documentNumber: string, result: SummaryResult): SummaryEntity {
    return {
      documentNumber,
      content: 'content' in result ? result.content : null,
      failureReason: 'failureReason' in result ? normalizeText(result.failureReason) : null,
      attemptCount: result.attemptCount,
      model: this.languageModel.name,
      promptVersion: PROMPT_VERSION,
      generatedAt: this.clock.getNow(),
    };
  }

  private async storeSummary(summary: SummaryEntity, textHash: string): Promise<SummaryOutcome> {
    const { documentNumber, content } = summary;
    let outcome: SummaryOutcome = 'skipped';
    await this.orderChanges.commitChanges(async (manager) => {
      if (!(await manager.existsBy(OrderTextEntity, { documentNumber, textHash }))) return [];
      outcome = content ? 'ready' : 'failed';

      const previous = await manager.findOneBy(SummaryEntity, { documentNumber });
      if (content || !previous?.content) await manager.upsert(SummaryEntity, summary, ['documentNumber']);
      // A failure changes what the API serves only for an order that was pending.
      return content || !previous ? [documentNumber] : [];
    });
    return outcome;
  }

  /** Returns the orders that have a text and meet `condition`, newest first. */
  private async findDocumentNumbers(condition: string, parameters?: ObjectLiteral): Promise<string[]> {
    const orders = await this.dataSource
      .createQueryBuilder(OrderEntity, 'order')
      .select('order.documentNumber')
      .innerJoin(OrderTextEntity, 'orderText', 'orderText.documentNumber = order.documentNumber')
      .leftJoin(SummaryEntity, 'summary', 'summary.documentNumber = order.documentNumber')
      .where(condition, parameters)
      .orderBy('order.publicationDate', 'DESC')
      .addOrderBy('order.eoNumber', 'DESC', 'NULLS LAST')
      .addOrderBy('order.documentNumber', 'DESC')
      .getMany();
    return orders.map(({ documentNumber }) => documentNumber);
  }
}
