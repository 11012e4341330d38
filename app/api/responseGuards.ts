import * as v from 'valibot';
import type { Order, OrderDetail, OrderPage } from './types';

// These schemas tell our data from a captive portal's page or a damaged file. They check only the fields
// without which no screen can render, because they run on the whole cache at launch.
const listSchema = v.custom(Array.isArray);

const orderSchema = v.object({
  documentNumber: v.string(),
  title: v.string(),
  publicationDate: v.string(),
  summary: v.object({ topics: listSchema, affectedGroups: listSchema }),
  relations: listSchema,
  keyDates: listSchema,
});

const detailSchema = v.object({
  paragraphs: listSchema,
  summarySentences: listSchema,
  provisions: listSchema,
});

const pageSchema = v.object({
  orders: v.array(orderSchema),
  topics: listSchema,
  affectedGroups: listSchema,
  nextCursor: v.nullable(v.string()),
  nextSince: v.string(),
  datasetId: v.string(),
});

export function isOrder(value: unknown): value is Order {
  return v.is(orderSchema, value);
}

export function isOrderDetail(value: unknown): value is OrderDetail {
  return isOrder(value) && v.is(detailSchema, value);
}

export function isOrderPage(value: unknown): value is OrderPage {
  return v.is(pageSchema, value);
}
