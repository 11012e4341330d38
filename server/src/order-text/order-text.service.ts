import { hash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { Injectable, Logger } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import {
  FederalRegisterClient,
  type TextFormat,
  UpstreamRateLimitError,
  UpstreamUnavailableError,
} from '../federal-register/federal-register-client.js';
import { OrderChangesService } from '../orders/order-changes.service.js';
import { OrderEntity } from '../orders/order.entity.js';
import { RelationEntity } from '../relations/relation.entity.js';
import { getErrorMessage } from '../utils/error-message.js';
import { OrderTextEntity } from './order-text.entity.js';
import { parseOrderText } from './parse-order-text.js';

/** `missing`: no format has the text. `unavailable` and `rate_limited`: the upstream service failed. */
type DownloadOutcome = 'stored' | 'missing' | 'unavailable' | 'rate_limited';

type DownloadTarget = Pick<OrderEntity, 'documentNumber' | 'textSource' | 'textStatus'>;
type ParsedText = ReturnType<typeof parseOrderText>;

@Injectable()
export class OrderTextService {
  private readonly logger = new Logger(OrderTextService.name);

  constructor(
    private readonly client: FederalRegisterClient,
    private readonly orderChanges: OrderChangesService,
  ) {}

  /** Downloads and stores the text of `order.textSource`. A failure leaves any stored text in place. */
  async downloadText(order: DownloadTarget, signal: AbortSignal): Promise<DownloadOutcome> {
    const { documentNumber, textSource } = order;
    const { outcome, text } = await this.fetchFirstValidFormat(order, signal);

    await this.orderChanges.commitChanges(async (manager) => {
      // A republication imported during the download leaves the order `pending` for its new source.
      const currentOrder = await manager.findOneByOrFail(OrderEntity, { documentNumber });
      if (!isDeepStrictEqual(currentOrder.textSource, textSource)) return [];

      await manager.update(OrderEntity, { documentNumber }, { textStatus: text ? 'stored' : 'failed' });
      return text && (await replaceText(manager, order, text)) ? [documentNumber] : [];
    });
    return outcome;
  }

  private async fetchFirstValidFormat(
    { documentNumber, textSource, textStatus }: DownloadTarget,
    signal: AbortSignal,
  ): Promise<{ outcome: DownloadOutcome; text?: ParsedText }> {
    const formats: TextFormat[] = textSource.hasXml
      ? ['xml', 'raw_text', 'govinfo']
      : ['raw_text', 'govinfo'];
    const errors: unknown[] = [];
    for (const format of formats) {
      try {
        const body = await this.client.fetchText(textSource, format, signal);
        return { outcome: 'stored', text: parseOrderText(body, format, textSource.documentNumber) };
      } catch (error) {
        signal.throwIfAborted();
        errors.push(error);
        if (error instanceof UpstreamRateLimitError) break;
        // XML has the most reliable paragraphs, so one temporary failure does not cause a fallback.
        if (error instanceof UpstreamUnavailableError && format === 'xml' && textStatus === 'pending') break;
      }
    }
    this.logger.warn(`No text for ${documentNumber}: ${errors.map(getErrorMessage).join('; ')}`);
    return { outcome: classifyErrors(errors) };
  }
}

function classifyErrors(errors: unknown[]): DownloadOutcome {
  if (errors.some((error) => error instanceof UpstreamRateLimitError)) return 'rate_limited';
  return errors.some((error) => error instanceof UpstreamUnavailableError) ? 'unavailable' : 'missing';
}

/** Returns false when the text that the API serves is unchanged. */
async function replaceText(
  manager: EntityManager,
  order: DownloadTarget,
  { paragraphs, hasImages }: ParsedText,
): Promise<boolean> {
  const { documentNumber } = order;
  const sourceDocumentNumber = order.textSource.documentNumber;
  const textHash = hash('sha256', JSON.stringify(paragraphs));
  const storedText = await manager.findOneBy(OrderTextEntity, { documentNumber });

  if (storedText?.textHash === textHash) {
    await manager.update(OrderTextEntity, { documentNumber }, { sourceDocumentNumber, hasImages });
    return storedText.hasImages !== hasImages;
  }
  if (storedText) {
    // The delete cascades to every other row with spans in this text.
    await manager.delete(OrderTextEntity, { documentNumber });
    await manager.update(RelationEntity, { fromDoc: documentNumber }, { sourceSpans: [] });
  }
  await manager.insert(OrderTextEntity, {
    documentNumber,
    sourceDocumentNumber,
    paragraphs,
    textHash,
    hasImages,
  });
  return true;
}
