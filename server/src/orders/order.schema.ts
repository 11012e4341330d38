import { z } from 'zod';
import { citedKeyDateSchema, keyDateSchema } from '../key-dates/key-date.schema.js';
import { paragraphSchema } from '../order-text/order-text.schema.js';
import {
  citedRelationSchema,
  legalStatusSchema,
  relationSchema,
  statusCauseSchema,
} from '../relations/relation.schema.js';
import { citedStatementSchema, summarySchema } from '../summaries/summary.schema.js';
import { affectedGroupSchema, topicSchema } from '../summaries/taxonomy.js';

const orderSchema = z
  .object({
    documentNumber: z.string(),
    eoNumber: z.int32().nullable(),
    title: z.string(),
    signingDate: z.iso.date().nullable(),
    publicationDate: z.iso.date(),
    publishedAt: z.iso.datetime().describe('06:00 America/New_York on the publication date.'),
    officialHtmlUrl: z.string(),
    pdfUrl: z.string().nullable(),
    abstract: z.string().nullable(),
    citation: z.string().nullable().describe('Such as "90 FR 9669".'),
    president: z.string().nullable(),
    legalStatus: legalStatusSchema,
    statusCause: statusCauseSchema.nullable(),
    summary: summarySchema,
    relations: z.array(relationSchema).describe('Both directions.'),
    keyDates: z.array(keyDateSchema).describe('Ascending, without duplicates.'),
    fetchedAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
  })
  .meta({ id: 'Order' });

export const orderDetailSchema = orderSchema
  .extend({
    paragraphs: z.array(paragraphSchema).describe('Empty until the text has been downloaded.'),
    hasImages: z.boolean().describe('True when tables or annexes are only in the PDF.'),
    summarySentences: z.array(citedStatementSchema).describe('The sentences of `summary.plainSummary`.'),
    provisions: z.array(citedStatementSchema).describe('The items of `summary.keyProvisions`.'),
    relations: z.array(citedRelationSchema).describe('Both directions.'),
    keyDates: z.array(citedKeyDateSchema).describe('Ascending.'),
  })
  .meta({
    id: 'OrderDetail',
    description: 'Every source span points into `paragraphs` of the same response.',
  });

export const orderPageSchema = z
  .object({
    orders: z.array(orderSchema).describe('Newest publication first.'),
    topics: z.array(topicSchema),
    affectedGroups: z.array(affectedGroupSchema),
    nextCursor: z.string().nullable().describe('Null on the last page.'),
    nextSince: z.iso.datetime().describe('The `since` of the next sync. Store it after the last page.'),
    datasetId: z.string().describe('Identifies the database. A different value requires a full sync.'),
  })
  .meta({ id: 'OrderPage' });

export type Order = z.infer<typeof orderSchema>;
export type OrderDetail = z.infer<typeof orderDetailSchema>;
export type OrderPage = z.infer<typeof orderPageSchema>;
