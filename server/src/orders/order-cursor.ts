import { z } from 'zod';
import { storableDateSchema, storableInstantSchema } from '../database/storable-date.schema.js';
import { documentNumberSchema } from './document-number.schema.js';

const cursorSchema = z.object({
  since: storableInstantSchema.optional(),
  nextSince: storableInstantSchema,
  datasetId: z.uuid(),
  after: z.object({
    publicationDate: storableDateSchema,
    eoNumber: z.int32().nullable(),
    documentNumber: documentNumberSchema,
  }),
});

/** The state of a paged sync: what its first page read, and the sort key of the last order sent. */
export type OrderCursor = z.infer<typeof cursorSchema>;

export function encodeCursor(cursor: OrderCursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

/** Returns undefined when `text` is not an output of `encodeCursor`. */
export function decodeCursor(text: string): OrderCursor | undefined {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    return undefined;
  }
}
