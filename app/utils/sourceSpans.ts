import type { Paragraph, SourceSpan } from '@/api/types';

export type TextRange = Pick<SourceSpan, 'startOffset' | 'endOffset'>;

/** Part of one paragraph, with the cited ranges relative to `text`. */
export interface Excerpt {
  paragraphIndex: number;
  sectionLabel: string | null;
  text: string;
  ranges: TextRange[];
}

const CONTEXT_LENGTH = 110;
const ELLIPSIS_PREFIX = '… ';

export function selectParagraphSpans(sourceSpans: SourceSpan[], paragraphIndex: number): SourceSpan[] {
  return sourceSpans.filter((span) => span.paragraphIndex === paragraphIndex);
}

export function shiftRanges(ranges: TextRange[], distance: number): TextRange[] {
  return ranges.map((range) => ({
    startOffset: range.startOffset + distance,
    endOffset: range.endOffset + distance,
  }));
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

    const startOffset =
      text.lastIndexOf(' ', Math.min(...spans.map((span) => span.startOffset)) - CONTEXT_LENGTH) + 1;
    const endOffset = text.indexOf(' ', Math.max(...spans.map((span) => span.endOffset)) + CONTEXT_LENGTH);
    const prefix = startOffset > 0 ? ELLIPSIS_PREFIX : '';
    const body = endOffset === -1 ? text.slice(startOffset) : `${text.slice(startOffset, endOffset)} …`;
    const ranges = shiftRanges(spans, prefix.length - startOffset);
    return { paragraphIndex, sectionLabel, text: prefix + body, ranges };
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
