import { z } from 'zod';
import { storableDateSchema } from '../database/storable-date.schema.js';
import { documentNumberSchema } from '../orders/document-number.schema.js';
import { httpUrlSchema } from '../utils/http-url.schema.js';

/** PostgreSQL can store neither NUL nor an unpaired surrogate. */
const storableTextSchema = z
  .string()
  .overwrite((text) => text.replace(/[\0\p{Surrogate}]/gu, ''))
  .trim();

const optionalTextSchema = storableTextSchema.nullish().transform((text) => text || null);

/** Phones open these links, so no other scheme may reach them. */
const linkSchema = storableTextSchema.pipe(httpUrlSchema);

export const orderRecordSchema = z.object({
  document_number: documentNumberSchema,
  type: z.literal('Presidential Document').nullish(),
  subtype: z.literal('Executive Order').nullish(),
  executive_order_number: z.coerce.number().pipe(z.int32().positive()).nullable().catch(null),
  title: storableTextSchema.min(1),
  signing_date: optionalTextSchema.pipe(storableDateSchema.nullable()),
  publication_date: storableDateSchema,
  html_url: linkSchema,
  pdf_url: linkSchema.nullable().catch(null),
  full_text_xml_url: optionalTextSchema,
  abstract: optionalTextSchema,
  citation: optionalTextSchema,
  president: z.object({ name: optionalTextSchema }).nullish(),
  disposition_notes: optionalTextSchema,
});

/** A validated record of the Federal Register API. */
export type OrderRecord = z.infer<typeof orderRecordSchema>;
