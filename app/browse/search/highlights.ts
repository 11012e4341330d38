import type { Order } from '@/api/types';
import type { CardHighlights } from '@/components/OrderCard';
import { truncateStart, type TextRange } from '@/utils/sourceSpans';
import { listWords, normalizeText } from './normalizeText';
import type { SearchQuery } from './parseQuery';
import { containsAnyNeedle } from './searchOrders';

/** A match that starts later than this in the summary would not fit on a card. */
const MAX_VISIBLE_OFFSET = 90;
const EXCERPT_LEAD_LENGTH = 40;

/** When the title has no match, the excerpt moves far enough to show the summary's first one. */
export function getCardHighlights({ title, summary }: Order, query: SearchQuery): CardHighlights {
  const titleRanges = findMatchRanges(title, query);
  const text = titleRanges.length > 0 ? summary.firstSentence : summary.plainSummary;
  const ranges = findMatchRanges(text ?? '', query);
  const [firstRange] = ranges;

  if (!text || !firstRange) return { titleRanges, excerpt: summary.firstSentence, excerptRanges: [] };
  if (titleRanges.length > 0 || firstRange.startOffset <= MAX_VISIBLE_OFFSET) {
    return { titleRanges, excerpt: text, excerptRanges: ranges };
  }
  const { text: excerpt, ranges: excerptRanges } = truncateStart(
    text,
    ranges,
    firstRange.startOffset - EXCERPT_LEAD_LENGTH,
  );
  return { titleRanges, excerpt, excerptRanges };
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
