/** Replacement text opens a paragraph or follows a colon. Any other unclosed quote is a misprint. */
const BLOCK_QUOTE_START = /(?:^|[:—] ?)“/;
const AMENDMENT_VERB = /\b(?:to read|in lieu thereof|inserting|adding|(?:is|are) added)\b/;

/** True for a paragraph such as "Section 2 is amended to read as follows:". */
export function isAmendmentLeadIn(paragraphText: string): boolean {
  return paragraphText.endsWith(':') && AMENDMENT_VERB.test(paragraphText);
}

/** Returns the indexes of paragraphs that continue a quotation opened in an earlier paragraph. */
export function findQuotedParagraphs(paragraphTexts: string[]): Set<number> {
  const quotedIndexes = new Set<number>();
  let pendingIndexes: number[] = [];
  let depth = 0;
  paragraphTexts.forEach((text, index) => {
    const balance = text.split('“').length - text.split('”').length;
    const startsWithQuote = text.startsWith('“');
    const startsReplacement = startsWithQuote && isAmendmentLeadIn(paragraphTexts[index - 1] ?? '');
    if (depth <= 0 || startsReplacement) {
      // A quotation that never closes is discarded, so that it cannot hide the remaining sections.
      pendingIndexes = [];
      depth = BLOCK_QUOTE_START.test(text) ? balance : 0;
      return;
    }
    pendingIndexes.push(index);
    // Each paragraph of a long quotation may repeat the opening quote.
    depth += startsWithQuote && balance >= 0 ? balance - 1 : balance;
    if (depth <= 0) pendingIndexes.forEach((pendingIndex) => quotedIndexes.add(pendingIndex));
  });
  return quotedIndexes;
}
