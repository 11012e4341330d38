import { Injectable, Logger } from '@nestjs/common';
import { KeyDatesService } from '../key-dates/key-dates.service.js';
import { LegalRelationsService } from '../relations/legal-relations.service.js';
import { SimilarOrdersService } from '../relations/similar-orders.service.js';
import { ModelUnavailableError } from '../summaries/language-model.js';
import { getErrorMessage } from '../utils/error-message.js';
import type { PipelineRun } from './pipeline-run.js';

/** The steps that derive key dates and relations from stored texts and notes. */
@Injectable()
export class AnalysisStage {
  private readonly logger = new Logger(AnalysisStage.name);

  constructor(
    private readonly keyDates: KeyDatesService,
    private readonly legalRelations: LegalRelationsService,
    private readonly similarOrders: SimilarOrdersService,
  ) {}

  /** Needs no model. */
  async updateDatesAndRelations({ signal }: PipelineRun): Promise<void> {
    signal.throwIfAborted();
    this.logChanges('key dates', await this.keyDates.updateKeyDates());
    signal.throwIfAborted();
    this.logChanges('legal relations', await this.legalRelations.updateLegalRelations());
  }

  async updateSimilarOrders({ signal }: PipelineRun): Promise<void> {
    try {
      this.logChanges('similar orders', await this.similarOrders.updateSimilarOrders(signal));
    } catch (error) {
      signal.throwIfAborted();
      if (!(error instanceof ModelUnavailableError)) throw error;
      this.logger.error(`Cannot update similar orders: ${getErrorMessage(error)}`);
    }
  }

  private logChanges(subject: string, orderCount: number): void {
    if (orderCount > 0) this.logger.log(`Updated the ${subject} of ${orderCount} orders`);
  }
}
