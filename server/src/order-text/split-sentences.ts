import type { Paragraph, SourceSpan } from './order-text.schema.js';

export interface Sentence {
  text: string;
  span: SourceSpan;
}

/** Terminal punctuation with its closing quotes, before a capital letter or a marker such as "(b)" or "1-102.". */
const BOUNDARY_CANDIDATE =
  /[.?!][”’"')\]]{0,3}(?=\s+[“‘"[]{0,2}(?:\(?\p{Lu}|\([a-z\d]{1,5}\) |\d{1,2}-\d{3,4}\. ))/gu;

/** Abbreviations that precede a name or a number, and therefore do not end a sentence. */
const PREFIX_ABBREVIATION =
  /\b(?:Sec[st]?|secs?|Div|Nos?|Pub|Stat|Fed|Reg|Supp|Exec|Proc|Art|Ch|Pt|Vol|Doc|Rev|Res|Rep|Sen|Cong|Cir|Ct|Dept|Mil|Evid|Crim|Civ|Mr|Mrs|Ms|Dr|St|Mt|Ft|Gen|Adm|Col|Lt|Sgt|Hon|vs?|[Cc]f|e\.g|i\.e|a\.k\.a)\.$/;

/** Initials and abbreviations that can also be the last word of a sentence. */
const AMBIGUOUS_ABBREVIATION =
  /(?:(?<![\p{L}\d’'-])[A-Za-z]|\b(?:seq|al|etc|Inc|Co|Corp|Ltd|Jr|Sr|App|app))\.$/u;

const SENTENCE_OPENER =
  /^\s+(?:The|This|That|These|Those|Such|Each|Every|Any|All|An?|It|In|If|For|To|As|At|We|I|No|Nothing|Within|When|Upon|However|Accordingly)[ ,]/;

/** "Sec. 3.", "Part II.", "1-101." or "(b).", as the whole of the text since the last boundary. */
const SECTION_NUMBER =
  /^[“‘"]?(?:(?:Section\.?|Sect?\.?|Part|PART|§) ?)?(?:\d[\d.-]{0,8}[A-Za-z]?|[IVX]{1,5}|[ivx]{1,5}|[A-Za-z]|\(\w{1,5}\))\.$/;

/** Bounds the work for each candidate, so that splitting is linear in the length of the text. */
const CONTEXT_LENGTH = 24;

/** Splits each paragraph into sentences. `span` slices its paragraph to exactly `text`. */
export function splitSentences(paragraphs: readonly Pick<Paragraph, 'text'>[]): Sentence[] {
  return paragraphs.flatMap(({ text }, paragraphIndex) => {
    const boundaries = findBoundaries(text);
    return boundaries.flatMap((boundary, index) => {
      const segment = text.slice(boundary, boundaries[index + 1]);
      const sentenceText = segment.trim();
      if (sentenceText === '') return [];
      const startOffset = boundary + segment.length - segment.trimStart().length;
      const endOffset = startOffset + sentenceText.length;
      return { text: sentenceText, span: { paragraphIndex, startOffset, endOffset } };
    });
  });
}

function findBoundaries(text: string): number[] {
  const boundaries = [0];
  let startOffset = 0;
  for (const candidate of text.matchAll(BOUNDARY_CANDIDATE)) {
    const offset = candidate.index + candidate[0].length;
    const textBefore = text.slice(Math.max(startOffset, offset - CONTEXT_LENGTH), offset).trimStart();
    if (isSentenceEnd(textBefore, text.slice(offset, offset + CONTEXT_LENGTH))) {
      boundaries.push(offset);
      startOffset = offset;
    }
  }
  return boundaries;
}

function isSentenceEnd(textBefore: string, textAfter: string): boolean {
  if (SECTION_NUMBER.test(textBefore) || PREFIX_ABBREVIATION.test(textBefore)) return false;
  return !AMBIGUOUS_ABBREVIATION.test(textBefore) || SENTENCE_OPENER.test(textAfter);
}
