import type { Paragraph } from '../../order-text/order-text.schema.js';
import { splitSentences } from '../../order-text/split-sentences.js';
import type { TextRelation } from '../text-relations.entity.js';

/** Increment after any change to the output. The next pipeline run then extracts all stored texts again. */
export const EXTRACTOR_VERSION = 1;

const REVOCATION = /^Executive Order (\d{4,5})(?: of \w+ \d{1,2}, \d{4},?)? is (?:hereby )?revoked\.$/;

export function extractTextRelations(paragraphs: Paragraph[]): TextRelation[] {
  return splitSentences(paragraphs).flatMap(({ text, span }): TextRelation[] => {
    const match = REVOCATION.exec(text);
    return match
      ? [{ toEoNumber: Number(match[1]), type: 'revokes', isPartial: false, sourceSpans: [span] }]
      : [];
  });
}
