import type { Order } from '@/api/types';
import type { CardHighlights } from '@/components/OrderCard';
import type { TextRange } from '@/utils/sourceSpans';
import { truncateText } from '@/utils/truncateText';
import { listWords } from './normalizeText';
import type { SearchQuery } from './parseQuery';

const EXCERPT_LEAD_LENGTH = 30;
const MAX_EXCERPT_LENGTH = 130;

/** When neither the title nor the first sentence has a match, the excerpt moves to the summary's first one. */
export function getCardHighlights({ title, summary }: Order, query: SearchQuery): CardHighlights {
  const titleRanges = findMatchRanges(title, query);
  const excerptRanges = findMatchRanges(summary.firstSentence ?? '', query);
  const isMatchVisible = titleRanges.length > 0 || excerptRanges.length > 0;
  const [laterRange] = isMatchVisible ? [] : findMatchRanges(summary.plainSummary ?? '', query);
  if (!laterRange || summary.status !== 'ready')
    return { titleRanges, excerpt: summary.firstSentence, excerptRanges };

  const startOffset = summary.plainSummary.lastIndexOf(' ', laterRange.startOffset - EXCERPT_LEAD_LENGTH) + 1;
  const excerpt = `… ${truncateText(summary.plainSummary.slice(startOffset), MAX_EXCERPT_LENGTH)}`;
  return { titleRanges, excerpt, excerptRanges: findMatchRanges(excerpt, query) };
}

/** Returns the whole words and phrases of `text` that match `query`, in text order. */
function findMatchRanges(text: string, { terms, literal }: SearchQuery): TextRange[] {
  if (literal !== null) {
    const startOffset = text.indexOf(literal);
    return startOffset === -1 ? [] : [{ startOffset, endOffset: startOffset + literal.length }];
  }

  const words = listWords(text);
  const normalizedText = ` ${words.map((word) => word.normalized).join(' ')} `;
  const needles = terms.flat().filter((needle) => normalizedText.includes(needle));
  const ranges: TextRange[] = [];
  let normalizedOffset = 0;

  words.forEach(({ normalized, startOffset }, index) => {
    for (const needle of needles.filter((candidate) =>
      normalizedText.startsWith(candidate, normalizedOffset),
    )) {
      const lastWord = words[index + needle.trim().split(' ').length - 1];
      if (lastWord) ranges.push({ startOffset, endOffset: lastWord.endOffset });
    }
    normalizedOffset += normalized.length + 1;
  });
  return ranges;
}
