import type { Paragraph } from '../../order-text/order-text.schema.js';

/** Position decides whether a mark opens, because the printed direction is often wrong. */
const QUOTATION_MARK = /(?<opening>(?<![^\s([—“])[“”"](?=\S)|“(?=\w)|(?<= )“)|[“”"]/g;

/**
 * Overwrites quoted titles and replacement text with "x", also across paragraphs. Offsets are unchanged, and
 * so is the last quoted character, which can be the period that ends the sentence.
 */
export function maskQuotations(paragraphs: Paragraph[]): { text: string }[] {
  const fullText = paragraphs.map(({ text }) => text).join('\n');
  const closingOffsets = matchQuotationMarks(fullText);

  let startOffset = 0;
  let maskEndOffset = 0;
  return paragraphs.map(({ text }) => {
    const endOffset = startOffset + text.length;
    const maskedText = text.replace(/[“”"]|[^“”"]+/g, (segment, index: number) => {
      const offset = startOffset + index;
      const maskLength = Math.min(segment.length, maskEndOffset - offset);
      if (maskLength > 0) return 'x'.repeat(maskLength) + segment.slice(maskLength);
      // A quotation that is never closed ends with its paragraph.
      if (closingOffsets.has(offset)) maskEndOffset = (closingOffsets.get(offset) ?? endOffset) - 1;
      return segment;
    });
    startOffset = endOffset + 1;
    return { text: maskedText };
  });
}

/** Maps the offset of each opening mark to that of its closing mark, or to null if it has none. */
function matchQuotationMarks(text: string): Map<number, number | null> {
  const closingOffsets = new Map<number, number | null>();
  const openingOffsets: number[] = [];
  for (const mark of text.matchAll(QUOTATION_MARK)) {
    if (mark.groups?.opening) {
      openingOffsets.push(mark.index);
      closingOffsets.set(mark.index, null);
    } else {
      const openingOffset = openingOffsets.pop();
      if (openingOffset !== undefined) closingOffsets.set(openingOffset, mark.index);
    }
  }
  return closingOffsets;
}
