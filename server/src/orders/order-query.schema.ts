import { z } from 'zod';
import { storableInstantSchema } from '../database/storable-date.schema.js';
import { decodeCursor } from './order-cursor.js';

/** Keeps the first page under 100 KB compressed with full-length summaries, so that Home renders early. */
export const FIRST_PAGE_SIZE = 90;
export const LATER_PAGE_SIZE = 250;
const MAX_PAGE_SIZE = 500;

export const orderQuerySchema = z.object({
  since: z
    .string()
    .describe('An ISO 8601 instant, normally `nextSince` of the last sync. Selects orders changed after it.')
    // An unescaped "+" of a UTC offset arrives as a space.
    .transform((text) => text.replace(/ (?=\d\d:\d\d$)/, '+'))
    .pipe(storableInstantSchema)
    .optional(),
  cursor: z
    .string()
    .describe('`nextCursor` of the previous page. It includes `since`.')
    .transform(decodeCursor)
    .refine((cursor) => cursor !== undefined, 'must be the nextCursor of a previous page')
    .optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .describe(`Defaults to ${FIRST_PAGE_SIZE} on the first page and ${LATER_PAGE_SIZE} on later pages.`)
    .optional(),
});

export type OrderQuery = z.infer<typeof orderQuerySchema>;
