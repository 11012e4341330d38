import type { DataSource, ObjectLiteral } from 'typeorm';
import { OrderTextEntity } from '../order-text/order-text.entity.js';

interface DerivedRow {
  documentNumber: string;
}

interface DerivedTable<Row extends DerivedRow> {
  entity: new () => Row;
  /** SQL that is true when the row aliased `derived` must be computed again. */
  outdatedCondition: string;
  parameters: ObjectLiteral;
  batchSize: number;
  deriveRows: (texts: OrderTextEntity[]) => Row[] | Promise<Row[]>;
}

/** Computes and stores, batch by batch, the row of each text whose row is missing or outdated. */
export async function updateDerivedRows<Row extends DerivedRow>(
  dataSource: DataSource,
  { entity, outdatedCondition, parameters, batchSize, deriveRows }: DerivedTable<Row>,
): Promise<void> {
  let cursor: string | undefined = '';
  while (cursor !== undefined) {
    const texts: OrderTextEntity[] = await dataSource
      .createQueryBuilder(OrderTextEntity, 'text')
      .leftJoin(
        entity,
        'derived',
        'derived.documentNumber = text.documentNumber AND derived.documentNumber > :cursor',
      )
      .where('text.documentNumber > :cursor', { cursor })
      .andWhere(`(derived.documentNumber IS NULL OR ${outdatedCondition})`, parameters)
      .orderBy('text.documentNumber')
      .limit(batchSize)
      .getMany();
    if (texts.length > 0) await upsertRows(dataSource, entity, await deriveRows(texts), texts);
    cursor = texts[batchSize - 1]?.documentNumber;
  }
}

/** Skips a row whose text was replaced after it was read. The next run computes it from the new text. */
function upsertRows(
  dataSource: DataSource,
  entity: new () => DerivedRow,
  rows: DerivedRow[],
  texts: OrderTextEntity[],
): Promise<void> {
  return dataSource.transaction(async (manager) => {
    const currentTexts = await manager.find(OrderTextEntity, {
      select: { documentNumber: true },
      where: texts.map(({ documentNumber, textHash }) => ({ documentNumber, textHash })),
      lock: { mode: 'for_key_share' },
    });
    const currentDocumentNumbers = new Set(currentTexts.map((text) => text.documentNumber));
    const currentRows = rows.filter((row) => currentDocumentNumbers.has(row.documentNumber));
    await manager.upsert(entity, currentRows, ['documentNumber']);
  });
}
