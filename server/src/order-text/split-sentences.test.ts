import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitSentences } from './split-sentences.js';

const splitText = (text) => splitSentences([{ text }]).map((sentence) => sentence.text);

test.each([
  'See 99 U.S.C. App. 2 and Pub. L. No. 999-1.',
  'The Act (99 U.S.C. 1 et seq.) applies.',
  'Piers open at 9 a.m. Eastern Time.',
  'Dr. Ada B. Marsh chairs the U.S. Harbor Council.',
  'See Marsh v. Port of St. Elmo.',
  '1-101. Signs have faded.',
])('keeps %j whole', (text) => {
  expect(splitText(text)).toEqual([text]);
});

test.each([
  ['Sec. 3. Harbor Signs.', 'Paint them.'],
  ['Section 1. Definitions.', '(a) A buoy floats.'],
  ['Signs shall state “No wake.”', 'Boats shall obey.'],
  ['Are signs legible?', 'Agencies shall check.'],
  ['See 99 U.S.C. 1 et seq.', 'The Council shall meet.'],
  ['Pilots are in Schedule C.', 'Each shall be listed.'],
])('splits %j from %j', (first, second) => {
  expect(splitText(`${first} ${second}`)).toEqual([first, second]);
});

test('gives each sentence its paragraph index and offsets', () => {
  expect(splitSentences([{ text: ' ' }, { text: 'Stop. Go.' }]).map(({ span }) => span)).toEqual([
    { paragraphIndex: 1, startOffset: 0, endOffset: 5 },
    { paragraphIndex: 1, startOffset: 6, endOffset: 9 },
  ]);
});

const arbitraryText = fc.string({
  unit: fc.constantFrom('. ', '.', ' ', '\n', '”', '“', 'Sec', 'U.S', 'The', 'pier', '(a) ', '3', '?', '🚢'),
  size: 'medium',
});

test('every span slices to its sentence', () => {
  const property = fc.property(arbitraryText, (text) => {
    for (const { text: sentenceText, span } of splitSentences([{ text }])) {
      expect(text.slice(span.startOffset, span.endOffset)).toBe(sentenceText);
      expect(span.endOffset - span.startOffset).toBe(sentenceText.length);
    }
  });
  fc.assert(property, { seed: 1 });
});

test('splitting loses nothing but whitespace', () => {
  const property = fc.property(arbitraryText, (text) => {
    expect(splitText(text).join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
  });
  fc.assert(property, { seed: 1 });
});
