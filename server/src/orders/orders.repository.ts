import { setImmediate } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import { Any, DataSource, type EntityManager } from 'typeorm';
import type { CitedKeyDate } from '../key-dates/key-date.schema.js';
import { KeyDatesEntity } from '../key-dates/key-dates.entity.js';
import { OrderTextEntity } from '../order-text/order-text.entity.js';
import { RelationEntity } from '../relations/relation.entity.js';
import { SummaryEntity } from '../summaries/summary.entity.js';
import { DatasetEntity } from './dataset.entity.js';
import type { OrderCursor } from './order-cursor.js';
import { OrderEntity } from './order.entity.js';

/** An order with the rows that describe it, all read from one snapshot. */
export interface OrderRows {
  order: OrderEntity;
  summary: SummaryEntity | undefined;
  relations: RelationEntity[];
  keyDates: CitedKeyDate[];
}

export interface OrderDetailRows extends OrderRows {
  text: OrderTextEntity | null;
}

type PageFilter = Partial<Pick<OrderCursor, 'since' | 'after'>>;

const SORT_COLUMNS = ['orders.publicationDate', 'coalesce(orders.eoNumber, 0)', 'orders.documentNumber'];

@Injectable()
export class OrdersRepository {
  private pendingDataset?: Promise<DatasetEntity>;

  constructor(private readonly dataSource: DataSource) {}

  /** Callers in one event loop iteration share a query, because most syncs need only this row. */
  findDataset(): Promise<DatasetEntity> {
    this.pendingDataset ??= setImmediate().then(() => {
      this.pendingDataset = undefined;
      return this.dataSource.manager.findOneByOrFail(DatasetEntity, {});
    });
    return this.pendingDataset;
  }

  findPage({ since, after }: PageFilter, limit: number): Promise<OrderRows[]> {
    return this.dataSource.transaction('REPEATABLE READ', async (manager) => {
      const query = manager.createQueryBuilder(OrderEntity, 'orders').limit(limit);
      for (const column of SORT_COLUMNS) query.addOrderBy(column, 'DESC');
      if (since) query.andWhere('orders.updatedAt > :since', { since });
      if (after) {
        query.andWhere(
          `(${SORT_COLUMNS.join(', ')}) < (:publicationDate, coalesce(:eoNumber, 0), :documentNumber)`,
          after,
        );
      }
      return loadOrderRows(manager, await query.getMany());
    });
  }

  findDetail(documentNumber: string): Promise<OrderDetailRows | undefined> {
    return this.dataSource.transaction('REPEATABLE READ', async (manager) => {
      const [rows] = await loadOrderRows(manager, await manager.findBy(OrderEntity, { documentNumber }));
      return rows && { ...rows, text: await manager.findOneBy(OrderTextEntity, { documentNumber }) };
    });
  }
}

async function loadOrderRows(manager: EntityManager, orders: OrderEntity[]): Promise<OrderRows[]> {
  const documentNumber = Any(orders.map((order) => order.documentNumber));
  const summaries = await manager.findBy(SummaryEntity, { documentNumber });
  const keyDateRows = await manager.findBy(KeyDatesEntity, { documentNumber });
  const relations = await manager.find(RelationEntity, {
    where: [{ fromDoc: documentNumber }, { toDoc: documentNumber }],
    order: { id: 'ASC' },
  });

  const summariesByOrder = new Map(summaries.map((summary) => [summary.documentNumber, summary]));
  const keyDatesByOrder = new Map(keyDateRows.map((row) => [row.documentNumber, row.keyDates]));
  const relationsByOrder = new Map<string | null, RelationEntity[]>(
    orders.map((order) => [order.documentNumber, []]),
  );
  for (const relation of relations) {
    relationsByOrder.get(relation.fromDoc)?.push(relation);
    relationsByOrder.get(relation.toDoc)?.push(relation);
  }

  return orders.map((order) => ({
    order,
    summary: summariesByOrder.get(order.documentNumber),
    relations: relationsByOrder.get(order.documentNumber) ?? [],
    keyDates: keyDatesByOrder.get(order.documentNumber) ?? [],
  }));
}
