import type { Paragraph, SourceSpan } from '@/api/types';
import { truncateText } from './truncateText';

export type TextRange = Pick<SourceSpan, 'startOffset' | 'endOffset'>;

/** Part of one paragraph, with the cited ranges relative to `text`. */
interface Excerpt {
  paragraphIndex: number;
  sectionLabel: string | null;
  text: string;
  ranges: TextRange[];
}

const CONTEXT_LENGTH = 110;

export function selectParagraphSpans(sourceSpans: SourceSpan[], paragraphIndex: number): SourceSpan[] {
  return sourceSpans.filter((span) => span.paragraphIndex === paragraphIndex);
}

export function shiftRanges(ranges: TextRange[], distance: number): TextRange[] {
  return ranges.map((range) => ({
    startOffset: range.startOffset + distance,
    endOffset: range.endOffset + distance,
  }));
}

/** Replaces the whole words before `offset` with an ellipsis, and moves `ranges` along. */
export function truncateStart(
  text: string,
  ranges: TextRange[],
  offset: number,
): { text: string; ranges: TextRange[] } {
  const wordOffset = text.lastIndexOf(' ', offset) + 1;
  const prefix = wordOffset > 0 ? '… ' : '';
  return { text: prefix + text.slice(wordOffset), ranges: shiftRanges(ranges, prefix.length - wordOffset) };
}

export function getSpanText(paragraphs: Paragraph[], span: SourceSpan): string {
  return paragraphs[span.paragraphIndex]?.text.slice(span.startOffset, span.endOffset) ?? '';
}

/** "§ 3(a)", "§ 3(a) +1" for several sections, or "Source" for text outside the numbered sections. */
export function formatSectionMarker(paragraphs: Paragraph[], sourceSpans: SourceSpan[]): string {
  const [firstLabel, ...otherLabels] = new Set(
    sourceSpans.flatMap((span) => paragraphs[span.paragraphIndex]?.sectionLabel ?? []),
  );
  if (!firstLabel) return 'Source';
  return otherLabels.length === 0 ? `§ ${firstLabel}` : `§ ${firstLabel} +${otherLabels.length}`;
}

/** Returns one excerpt per cited paragraph, in document order, with whole words of context on each side. */
export function buildExcerpts(paragraphs: Paragraph[], sourceSpans: SourceSpan[]): Excerpt[] {
  return paragraphs.flatMap(({ text, sectionLabel }, paragraphIndex) => {
    const spans = selectParagraphSpans(sourceSpans, paragraphIndex);
    if (spans.length === 0) return [];

    const startOffset = Math.min(...spans.map((span) => span.startOffset)) - CONTEXT_LENGTH;
    const endOffset = Math.max(...spans.map((span) => span.endOffset)) + CONTEXT_LENGTH;
    return {
      paragraphIndex,
      sectionLabel,
      ...truncateStart(truncateText(text, endOffset), spans, startOffset),
    };
  });
}

/** Splits `text` into consecutive segments. `ranges` may overlap and come in any order. */
export function splitByRanges(text: string, ranges: TextRange[]): { text: string; isHighlighted: boolean }[] {
  const segments = [];
  let offset = 0;

  for (const range of [...ranges].sort((left, right) => left.startOffset - right.startOffset)) {
    const startOffset = Math.max(range.startOffset, offset);
    segments.push({ text: text.slice(offset, startOffset), isHighlighted: false });
    offset = Math.max(range.endOffset, startOffset);
    segments.push({ text: text.slice(startOffset, offset), isHighlighted: true });
  }
  segments.push({ text: text.slice(offset), isHighlighted: false });
  return segments.filter((segment) => segment.text !== '');
}
