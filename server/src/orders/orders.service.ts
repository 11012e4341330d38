import { Injectable, NotFoundException } from '@nestjs/common';
import { AFFECTED_GROUPS, TOPICS } from '../summaries/taxonomy.js';
import { documentNumberSchema } from './document-number.schema.js';
import { encodeCursor, type OrderCursor } from './order-cursor.js';
import { FIRST_PAGE_SIZE, LATER_PAGE_SIZE, type OrderQuery } from './order-query.schema.js';
import { mapOrder, mapOrderDetail } from './order.mapper.js';
import type { Order, OrderDetail, OrderPage } from './order.schema.js';
import { OrdersRepository } from './orders.repository.js';

type SyncState = Omit<OrderCursor, 'after'> & Partial<OrderCursor>;

@Injectable()
export class OrdersService {
  constructor(private readonly repository: OrdersRepository) {}

  async listOrders({ since, cursor, limit }: OrderQuery): Promise<OrderPage> {
    if (cursor) return this.readPage(cursor, limit ?? LATER_PAGE_SIZE);

    // Read before any order, so a write committed during the sync is newer than `nextSince`.
    const dataset = await this.repository.findDataset();
    const sync = { since, nextSince: dataset.lastUpdatedAt, datasetId: dataset.id };
    if (since && since >= dataset.lastUpdatedAt) return createPage(sync, [], null);
    return this.readPage(sync, limit ?? FIRST_PAGE_SIZE);
  }

  async getOrder(id: string): Promise<OrderDetail> {
    const rows = documentNumberSchema.safeParse(id).success && (await this.repository.findDetail(id));
    if (!rows) throw new NotFoundException('id: no order has this document number');
    return mapOrderDetail(rows);
  }

  private async readPage(sync: SyncState, pageSize: number): Promise<OrderPage> {
    // The extra row shows whether another page follows.
    const rows = await this.repository.findPage(sync, pageSize + 1);
    const orders = rows.slice(0, pageSize).map(mapOrder);
    const lastOrder = orders.at(-1);
    if (!lastOrder || rows.length <= pageSize) return createPage(sync, orders, null);

    const { publicationDate, eoNumber, documentNumber } = lastOrder;
    const nextCursor = encodeCursor({ ...sync, after: { publicationDate, eoNumber, documentNumber } });
    return createPage(sync, orders, nextCursor);
  }
}

function createPage(sync: SyncState, orders: Order[], nextCursor: string | null): OrderPage {
  return {
    orders,
    topics: [...TOPICS],
    affectedGroups: [...AFFECTED_GROUPS],
    nextCursor,
    nextSince: sync.nextSince.toISOString(),
    datasetId: sync.datasetId,
  };
}
