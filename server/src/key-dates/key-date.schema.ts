import { z } from 'zod';
import { sourceSpanSchema } from '../order-text/order-text.schema.js';

export const keyDateSchema = z
  .object({
    date: z.iso.date(),
    kind: z.enum(['deadline', 'effective', 'end']).meta({ id: 'KeyDateKind' }),
  })
  .meta({ id: 'KeyDate' });

export const citedKeyDateSchema = keyDateSchema
  .extend({ sourceSpans: z.array(sourceSpanSchema) })
  .meta({ id: 'CitedKeyDate' });

export type KeyDate = z.infer<typeof keyDateSchema>;
export type CitedKeyDate = z.infer<typeof citedKeyDateSchema>;
