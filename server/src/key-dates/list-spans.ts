import type { Paragraph, SourceSpan } from '../order-text/order-text.schema.js';
import type { Sentence } from '../order-text/split-sentences.js';

const LEAD_IN_END = /[:—]$/;
const LAST_MARKER = /\(\w+\)$/;

/** An item that starts in lower case or ends in a semicolon completes the sentence of its lead-in. */
const FRAGMENT_ITEM = /^\S+ [^A-Z]|;(?: and| or)?$/;

/** A shorter item has little besides its date, as in "(i) by March 1, 2031; and". */
const MIN_INFORMATIVE_WORD_COUNT = 10;
const MAX_ITEM_SPAN_COUNT = 12;

/**
 * Returns the spans that make a list sentence readable, the most informative first: a lead-in with its
 * items, or an item with its lead-in. Sentences outside lists have no entry.
 */
export function mapListSpans(paragraphs: Paragraph[], sentences: Sentence[]): Map<Sentence, SourceSpan[]> {
  const spansBySentence = new Map<Sentence, SourceSpan[]>();
  const leadInByLabel = new Map<string, { span: SourceSpan; listSpans: SourceSpan[] }>();
  for (const sentence of sentences) {
    const { text, span } = sentence;
    const label = paragraphs[span.paragraphIndex]?.sectionLabel;
    if (!label) continue;

    const isItemStart = span.startOffset === 0 && LAST_MARKER.test(label);
    const leadIn = isItemStart ? leadInByLabel.get(label.replace(LAST_MARKER, '')) : undefined;
    if (leadIn && leadIn.listSpans.length <= MAX_ITEM_SPAN_COUNT) leadIn.listSpans.push(span);

    if (leadIn && FRAGMENT_ITEM.test(text)) {
      const isInformative = text.split(' ').length >= MIN_INFORMATIVE_WORD_COUNT;
      spansBySentence.set(sentence, isInformative ? [span, leadIn.span] : [leadIn.span, span]);
    }
    if (LEAD_IN_END.test(text)) {
      const listSpans = spansBySentence.get(sentence) ?? [span];
      spansBySentence.set(sentence, listSpans);
      leadInByLabel.set(label, { span, listSpans });
    }
  }
  return spansBySentence;
}
