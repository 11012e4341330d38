import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseDispositionNotes } from '../../src/relations/notes/parse-disposition-notes.js';
import { markCitations } from '../../src/relations/text-extraction/citations.js';
import { maskQuotations } from '../../src/relations/text-extraction/mask-quotations.js';
import { extractFromTexts } from './extraction-helpers.js';

const PARAMETERS = { seed: 4, numRuns: 500 };

function buildTextArbitrary(fragments: string) {
  const fragment = fc.oneof(
    { weight: 9, arbitrary: fc.constantFrom(...fragments.split('|')) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
  );
  return fc.string({ unit: fragment, maxLength: 20, size: 'max' });
}

const notes = buildTextArbitrary(
  'Revokes: EO 90001|Amended by: |See: |EO |90002|7|, May 1, 2030| (in part)|; |\r\n|:| ',
);
const paragraphText = buildTextArbitrary(
  'Executive Order 90001|Executive Orders |90002|7|,123| of May 1, 2030|, as amended by | and |Section 2 of ' +
    '|Executive Order 90003 is revoked. | is amended|The following are revoked:|that order|I hereby revoke ' +
    '|(a) |(|)|“|”|"|{|}|{list}|, |. | ',
);
const paragraphTexts = fc.array(paragraphText, { maxLength: 5 });

test('the notes parser returns only numbers that its input contains', () => {
  fc.assert(
    fc.property(notes, (text) => {
      for (const { eoNumber } of parseDispositionNotes(text)) expect(text).toContain(String(eoNumber));
    }),
    PARAMETERS,
  );
});

test('the citation parser writes braces only around a valid token', () => {
  fc.assert(
    fc.property(paragraphText, (text) => {
      expect(markCitations(text).replace(/\{(?:list|\d{1,5}(?:\+\d{1,5})*)\}/g, '')).not.toMatch(/[{}]/);
    }),
    PARAMETERS,
  );
});

test('masking quotations keeps the length of each paragraph', () => {
  fc.assert(
    fc.property(paragraphTexts, (texts) => {
      const masked = maskQuotations(texts.map((text) => ({ text, sectionLabel: null })));

      expect(masked.map(({ text }) => text.length)).toEqual(texts.map((text) => text.length));
    }),
    PARAMETERS,
  );
});

test('every source span is a non-empty range of its paragraph', () => {
  expect.hasAssertions();
  fc.assert(
    fc.property(paragraphTexts, (texts) => {
      for (const span of extractFromTexts(...texts).flatMap((relation) => relation.sourceSpans)) {
        expect(span.startOffset).toBeGreaterThanOrEqual(0);
        expect(span.endOffset).toBeGreaterThan(span.startOffset);
        expect(span.endOffset).toBeLessThanOrEqual(texts[span.paragraphIndex].length);
      }
    }),
    PARAMETERS,
  );
});
