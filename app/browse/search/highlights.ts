import type { Order } from '@/api/types';
import type { CardHighlights } from '@/components/OrderCard';
import type { TextRange } from '@/utils/sourceSpans';
import { listWords, normalizeText } from './normalizeText';
import type { SearchQuery } from './parseQuery';
import { containsAnyNeedle } from './searchOrders';

/** Does not match after an abbreviation in capitals, such as "U.S.". */
const SENTENCE_BOUNDARY = / (?<=[^A-Z]\.”? )/;

/** When neither the title nor the first sentence has a match, the excerpt is the first sentence that has. */
export function getCardHighlights({ title, summary }: Order, query: SearchQuery): CardHighlights {
  const titleRanges = findMatchRanges(title, query);
  const excerptRanges = findMatchRanges(summary.firstSentence ?? '', query);

  if (summary.status === 'ready' && titleRanges.length === 0 && excerptRanges.length === 0) {
    for (const sentence of summary.plainSummary
      .slice(summary.firstSentence.length)
      .split(SENTENCE_BOUNDARY)) {
      const excerpt = `… ${sentence.trim()}`;
      const ranges = findMatchRanges(excerpt, query);
      if (ranges.length > 0) return { titleRanges, excerpt, excerptRanges: ranges };
    }
  }
  return { titleRanges, excerpt: summary.firstSentence, excerptRanges };
}

/** Returns the whole words and phrases of `text` that match `query`, in text order. */
function findMatchRanges(text: string, { terms, literal }: SearchQuery): TextRange[] {
  if (literal !== null) {
    const startOffset = text.indexOf(literal);
    return startOffset === -1 ? [] : [{ startOffset, endOffset: startOffset + literal.length }];
  }

  const normalizedText = `${normalizeText(text)} `;
  const needles = terms.flat().filter((needle) => containsAnyNeedle(normalizedText, [needle]));
  if (needles.length === 0) return [];

  const words = listWords(text);
  const ranges: TextRange[] = [];
  let normalizedOffset = 0;

  words.forEach(({ startOffset }, index) => {
    const needle = needles.find((candidate) => normalizedText.startsWith(candidate, normalizedOffset));
    const lastWord = needle && words[index + needle.trim().split(' ').length - 1];
    if (lastWord) ranges.push({ startOffset, endOffset: lastWord.endOffset });
    normalizedOffset = normalizedText.indexOf(' ', normalizedOffset) + 1;
  });
  return ranges;
}
