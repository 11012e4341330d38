import { z } from 'zod';

export const paragraphSchema = z
  .object({
    text: z.string(),
    sectionLabel: z.string().nullable().describe('Such as "3(a)". Null outside the numbered sections.'),
  })
  .meta({ id: 'Paragraph' });

export const sourceSpanSchema = z
  .object({ paragraphIndex: z.int32(), startOffset: z.int32(), endOffset: z.int32() })
  .meta({
    id: 'SourceSpan',
    description: 'A range of one paragraph in UTF-16 code units. `endOffset` is exclusive.',
  });

export type Paragraph = z.infer<typeof paragraphSchema>;
export type SourceSpan = z.infer<typeof sourceSpanSchema>;
