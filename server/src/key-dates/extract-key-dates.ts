import { findQuotedParagraphs } from '../order-text/find-quoted-paragraphs.js';
import type { Paragraph } from '../order-text/order-text.schema.js';
import { type Sentence, splitSentences } from '../order-text/split-sentences.js';
import { findDateCue } from './date-cues.js';
import { type AnchorDates, findDateMentions } from './date-mentions.js';
import type { CitedKeyDate, KeyDate } from './key-date.schema.js';
import { mapListSpans } from './list-spans.js';

/** Increment when a change alters the output, so that stored texts are processed again. */
export const KEY_DATE_EXTRACTOR_VERSION = 1;

const MAX_INLINE_QUOTE_LENGTH = 2000;

interface Occurrence extends KeyDate {
  sentence: Sentence;
  isOrderEffectiveDate: boolean;
}

/** Returns the deadlines, effective dates and end dates of an order, earliest first. */
export function extractKeyDates(
  paragraphs: Paragraph[],
  { signingDate, publicationDate }: Omit<AnchorDates, 'effectiveDate'>,
): CitedKeyDate[] {
  const sentences = splitSentences(paragraphs);
  // The effective date is usually stated last, after the periods that are counted from it.
  const anchorDates = { signingDate, publicationDate, effectiveDate: null };
  const initialOccurrences = findOccurrences(paragraphs, sentences, anchorDates);
  const effectiveDate = initialOccurrences.find(({ isOrderEffectiveDate }) => isOrderEffectiveDate)?.date;
  const occurrences = effectiveDate
    ? findOccurrences(paragraphs, sentences, { ...anchorDates, effectiveDate })
    : initialOccurrences;

  const listSpans = mapListSpans(paragraphs, sentences);
  return groupOccurrences(occurrences)
    .map(({ date, kind, sourceSentences }) => ({
      date,
      kind,
      sourceSpans: [
        ...new Set(sourceSentences.flatMap((sentence) => listSpans.get(sentence) ?? sentence.span)),
      ],
    }))
    .sort((first, second) => first.date.localeCompare(second.date));
}

function findOccurrences(
  paragraphs: Paragraph[],
  sentences: Sentence[],
  anchorDates: AnchorDates,
): Occurrence[] {
  const quotedIndexes = findQuotedParagraphs(paragraphs.map(({ text }) => text));
  const orderDate = anchorDates.signingDate ?? anchorDates.publicationDate;
  return sentences.flatMap((sentence) =>
    findDateMentions(sentence.text, anchorDates).flatMap(({ date, offset, isRelative }) => {
      const {
        kind,
        canBeRetroactive = false,
        isOrderEffectiveDate = false,
      } = findDateCue(sentence.text, offset, isRelative) ?? {};
      if (!kind) return [];

      const { paragraphIndex, startOffset } = sentence.span;
      const isQuoted =
        quotedIndexes.has(paragraphIndex) ||
        isInsideQuotes(paragraphs[paragraphIndex]?.text ?? '', startOffset + offset);
      // In replacement text, "this order" is the amended order, whose dates are not known here.
      if (isQuoted && isRelative) return [];
      const isHistorical = kind === 'effective' ? date < orderDate : date <= orderDate;
      if (isHistorical && (isQuoted || !canBeRetroactive)) return [];
      return { date, kind, sentence, isOrderEffectiveDate: isOrderEffectiveDate && !isQuoted };
    }),
  );
}

function isInsideQuotes(paragraphText: string, offset: number): boolean {
  const textBefore = paragraphText.slice(Math.max(0, offset - MAX_INLINE_QUOTE_LENGTH), offset);
  return textBefore.lastIndexOf('“') > textBefore.lastIndexOf('”');
}

/** Each deadline sentence is a separate duty, whereas an order repeats one effective or end date many times. */
function groupOccurrences(occurrences: Occurrence[]) {
  const groups = new Map<string, KeyDate & { sourceSentences: Sentence[] }>();
  for (const { date, kind, sentence } of occurrences) {
    const key = JSON.stringify([date, kind, kind === 'deadline' ? sentence.span : null]);
    const group = groups.get(key) ?? { date, kind, sourceSentences: [] };
    group.sourceSentences.push(sentence);
    groups.set(key, group);
  }
  return [...groups.values()];
}
