import { z } from 'zod';
import { sourceSpanSchema } from '../order-text/order-text.schema.js';

const relationTypeSchema = z
  .enum(['amends', 'revokes', 'supersedes', 'extends', 'reinstates', 'similar'])
  .meta({ id: 'RelationType' });

const relationSourceSchema = z.enum(['text', 'disposition_notes', 'semantic']).meta({ id: 'RelationSource' });

export const relationSchema = z
  .object({
    fromDoc: z.string().describe('The acting order; for `similar`, the later one.'),
    fromEoNumber: z.int32().nullable(),
    toDoc: z.string().nullable().describe('Null when the target is not stored (published before 1994).'),
    toEoNumber: z.int32().nullable(),
    type: relationTypeSchema,
    isPartial: z.boolean(),
    confidence: z.number().min(0).max(1),
    source: relationSourceSchema,
  })
  .meta({ id: 'Relation' });

export const citedRelationSchema = relationSchema
  .extend({
    sourceSpans: z
      .array(sourceSpanSchema)
      .describe('Filled only in the detail of `fromDoc`, and only when `source` is `text`.'),
  })
  .meta({ id: 'CitedRelation' });

export const legalStatusSchema = z
  .enum(['revoked', 'superseded', 'reinstated', 'partially_revoked', 'amended', 'none_recorded'])
  .meta({ id: 'LegalStatus' });

export const statusCauseSchema = z
  .object({ documentNumber: z.string(), eoNumber: z.int32().nullable(), source: relationSourceSchema })
  .meta({ id: 'StatusCause', description: 'The order whose action decides `legalStatus`.' });

export type RelationType = z.infer<typeof relationTypeSchema>;
export type LegalRelationType = Exclude<RelationType, 'similar'>;
export type RelationSource = z.infer<typeof relationSourceSchema>;
export type Relation = z.infer<typeof relationSchema>;
export type LegalStatus = z.infer<typeof legalStatusSchema>;
export type StatusCause = z.infer<typeof statusCauseSchema>;
