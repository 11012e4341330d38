import { z } from 'zod';
import { sourceSpanSchema } from '../order-text/order-text.schema.js';

export const citedStatementSchema = z
  .object({ text: z.string(), sourceSpans: z.array(sourceSpanSchema) })
  .meta({ id: 'CitedStatement' });

export const impactScoreSchema = z.literal([1, 2, 3, 4, 5]).meta({ id: 'ImpactScore' });

const readySummarySchema = z
  .object({
    documentNumber: z.string(),
    status: z.literal('ready'),
    plainSummary: z.string(),
    firstSentence: z.string().describe('The start of `plainSummary`, written to stand alone on a card.'),
    keyProvisions: z.array(z.string()),
    impactScore: impactScoreSchema,
    impactRationale: z.string(),
    topics: z.array(z.string()),
    affectedGroups: z.array(z.string()),
    model: z.string(),
    generatedAt: z.iso.datetime(),
  })
  .meta({ id: 'ReadySummary' });

const missingSummarySchema = z
  .object({
    documentNumber: z.string(),
    status: z.enum(['pending', 'failed']),
    plainSummary: z.null(),
    firstSentence: z.null(),
    keyProvisions: z.array(z.string()).max(0),
    impactScore: z.null(),
    impactRationale: z.null(),
    topics: z.array(z.string()).max(0),
    affectedGroups: z.array(z.string()).max(0),
    model: z.null(),
    generatedAt: z.null(),
  })
  .meta({ id: 'MissingSummary' });

export const summarySchema = z.union([readySummarySchema, missingSummarySchema]).meta({ id: 'Summary' });

export type CitedStatement = z.infer<typeof citedStatementSchema>;
export type ImpactScore = z.infer<typeof impactScoreSchema>;
export type Summary = z.infer<typeof summarySchema>;
