import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';

const ASSIGN_UPDATED_AT = `
  WITH latest AS (
    UPDATE dataset
    SET "lastUpdatedAt" = greatest(clock_timestamp(), "lastUpdatedAt" + interval '1 millisecond')
    RETURNING "lastUpdatedAt"
  )
  UPDATE orders SET "updatedAt" = (SELECT "lastUpdatedAt" FROM latest) WHERE "documentNumber" = ANY($1)`;

/** The only way to write data that the API serves. */
@Injectable()
export class OrderChangesService {
  constructor(private readonly dataSource: DataSource) {}

  /**
   * Runs `write` in a transaction and gives a new `updatedAt` to the document numbers that it returns.
   * The dataset row stays locked until commit, so `updatedAt` increases strictly in commit order and a
   * client that synced up to one value cannot miss an earlier one.
   */
  commitChanges(write: (manager: EntityManager) => Promise<string[]>): Promise<string[]> {
    return this.dataSource.transaction(async (manager) => {
      await manager.query('SELECT 1 FROM dataset FOR UPDATE');
      const documentNumbers = await write(manager);
      if (documentNumbers.length > 0) await manager.query(ASSIGN_UPDATED_AT, [documentNumbers]);
      return documentNumbers;
    });
  }
}
