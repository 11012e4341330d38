import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import type { Paragraph } from '../order-text/order-text.schema.js';
import { OrderChangesService } from '../orders/order-changes.service.js';
import { extractKeyDates, KEY_DATE_EXTRACTOR_VERSION } from './extract-key-dates.js';
import type { CitedKeyDate } from './key-date.schema.js';
import { KeyDatesEntity } from './key-dates.entity.js';

const BATCH_SIZE = 50;

const SELECT_OUTDATED_TEXTS = `
  SELECT "documentNumber", paragraphs, orders."signingDate"::text, "publicationDate"::text,
    coalesce("keyDates", '[]') AS "storedKeyDates"
  FROM order_texts
  JOIN orders USING ("documentNumber")
  LEFT JOIN key_dates USING ("documentNumber")
  WHERE "documentNumber" > $1
    AND (coalesce("extractorVersion", 0) < $2 OR key_dates."signingDate" IS DISTINCT FROM orders."signingDate")
  ORDER BY "documentNumber"
  LIMIT $3`;

interface OutdatedText {
  documentNumber: string;
  paragraphs: Paragraph[];
  signingDate: string | null;
  publicationDate: string;
  storedKeyDates: CitedKeyDate[];
}

@Injectable()
export class KeyDatesService {
  constructor(private readonly orderChanges: OrderChangesService) {}

  /** Extracts the key dates of every text that lacks current ones. Returns the number of changed orders. */
  async updateKeyDates(): Promise<number> {
    let changedCount = 0;
    let texts: OutdatedText[] = [];
    do {
      const cursor = texts.at(-1)?.documentNumber ?? '';
      // Texts are read under the same lock as the write, so none can be replaced in between.
      const changedNumbers = await this.orderChanges.commitChanges(async (manager) => {
        texts = await manager.query<OutdatedText[]>(SELECT_OUTDATED_TEXTS, [
          cursor,
          KEY_DATE_EXTRACTOR_VERSION,
          BATCH_SIZE,
        ]);
        return storeKeyDates(manager, texts);
      });
      changedCount += changedNumbers.length;
    } while (texts.length === BATCH_SIZE);
    return changedCount;
  }
}

/** Returns the document numbers whose key dates differ from the stored ones. */
async function storeKeyDates(manager: EntityManager, texts: OutdatedText[]): Promise<string[]> {
  const rows = texts.map((text) => ({
    documentNumber: text.documentNumber,
    keyDates: extractKeyDates(text.paragraphs, text),
    signingDate: text.signingDate,
    extractorVersion: KEY_DATE_EXTRACTOR_VERSION,
  }));
  await manager.upsert(KeyDatesEntity, rows, ['documentNumber']);
  return rows
    .filter(({ keyDates }, index) => !isDeepStrictEqual(keyDates, texts[index]?.storedKeyDates))
    .map(({ documentNumber }) => documentNumber);
}
