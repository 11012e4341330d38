import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { labelSections } from '../order-text/label-sections.js';
import { extractKeyDates } from './extract-key-dates.js';
import { citedKeyDateSchema } from './key-date.schema.js';

const ORDER_DATES = { signingDate: '2030-03-01', publicationDate: '2030-03-06' };

const extractFromTexts = (texts, orderDates = ORDER_DATES) =>
  extractKeyDates(labelSections(texts), orderDates);
const listDates = (...parameters) => extractFromTexts(...parameters).map(({ date }) => date);
const listSpanTexts = (texts) =>
  extractFromTexts(texts).map(({ sourceSpans }) =>
    sourceSpans.map((span) => texts[span.paragraphIndex].slice(span.startOffset, span.endOffset)),
  );

test.each([
  ['Within 30 days of the date of this order, paint signs.', 'deadline', '2030-03-31'],
  ['Paint signs no later than sixty (60) calendar days after this order.', 'deadline', '2030-04-30'],
  ['Paint signs within one hundred twenty days of the signing of this order.', 'deadline', '2030-06-29'],
  ['Paint signs within 2 weeks from the date of this Executive Order.', 'deadline', '2030-03-15'],
  ['Paint signs within six months of the date of this order.', 'deadline', '2030-09-01'],
  ['Paint signs within a year of the date of this order.', 'deadline', '2031-03-01'],
  ['Paint signs within 48 hours of the issuance of this order.', 'deadline', '2030-03-03'],
  ['Paint signs within 10 days of the publication of this order.', 'deadline', '2030-03-16'],
  ['(b) Ten days after the date of this order, the Council shall meet.', 'deadline', '2030-03-11'],
  ['By Monday, June 3, 2030, paint signs.', 'deadline', '2030-06-03'],
  ['Ports have until June 3, 2030, to comply.', 'deadline', '2030-06-03'],
  ['This order is effective immediately.', 'effective', '2030-03-01'],
  [
    'This order takes effect at 12:01 a.m., eastern daylight time, on June 3, 2030.',
    'effective',
    '2030-06-03',
  ],
  ['The fee applies to boats moored on or after June 3, 2030.', 'effective', '2030-06-03'],
  ['The fee shall not apply until June 3, 2030.', 'effective', '2030-06-03'],
  ['The pilot rates are effective January 1, 2030.', 'effective', '2030-01-01'],
  ['The Pier Board shall terminate 2 years after the date of this order.', 'end', '2032-03-01'],
  ['The Pier Board shall terminate upon its report or on June 3, 2030.', 'end', '2030-06-03'],
  ['The fee is suspended until June 3, 2030.', 'end', '2030-06-03'],
  ['The fee is waived for a period of 10 days from the date of this order.', 'end', '2030-03-11'],
  ['It is amended to read: “The Pier Board expires on June 3, 2030.”', 'end', '2030-06-03'],
])('%j gives the %s date %s', (text, kind, date) => {
  expect(extractFromTexts([text])).toMatchObject([{ kind, date }]);
});

test.each([
  'Executive Order 90000 of January 2, 2030, is revoked.',
  'By June 3, 2029, most signs had faded.',
  'The harbor turns 100 on June 3, 2030.',
  'A regatta is planned for June 3, 2030.',
  'The fee was scheduled to take effect on June 3, 2030.',
  'Within 30 days of receiving the plan, paint signs.',
  "Within 30 days of this order's expiration, remove signs.",
  'Within 5 business days of the date of this order, paint signs.',
  'Within 36 hours of the date of this order, paint signs.',
  'Within 1.5 years of the date of this order, paint signs.',
  'Within 30 days of the effective date of this order, paint signs.',
  'Paint signs by February 30, 2031.',
  'It is amended by striking “by June 3, 2030”.',
  'It is amended to read: “Signs fade. Within 30 days of the date of this order, paint them.”',
])('%j gives no key date', (text) => {
  expect(listDates([text])).toEqual([]);
});

test('counts a period from an effective date that is stated later', () => {
  expect(
    listDates([
      'Within 5 days of the effective date of this order, paint signs.',
      'This order is effective June 3, 2030.',
    ]),
  ).toEqual(['2030-06-03', '2030-06-08']);
});

test('gives only stated dates when the signing date is unknown', () => {
  const texts = ['Paint signs within 5 days of the date of this order and piers by June 3, 2030.'];
  expect(listDates(texts, { ...ORDER_DATES, signingDate: null })).toEqual(['2030-06-03']);
});

describe('source spans', () => {
  test('a date cites only its own sentence', () => {
    expect(listSpanTexts(['Signs fade. Paint them by June 3, 2030. Use blue.'])).toEqual([
      ['Paint them by June 3, 2030.'],
    ]);
  });

  test('a lead-in is followed by its items', () => {
    const list = ['Sec. 2. (a) By June 3, 2030, ports shall:', '(i) paint signs; and', '(ii) count buoys.'];
    expect(listSpanTexts([...list, '(b) Use blue.'])).toEqual([list]);
  });

  test('an item that states its duty precedes its lead-in', () => {
    const list = ['Sec. 2. Ports shall:', '(a) by June 3, 2030, paint every sign on a public pier.'];
    expect(listSpanTexts(list)).toEqual([list.toReversed()]);
  });

  test('an item that has only a date follows its lead-in', () => {
    const list = ['Sec. 2. Ports shall paint signs:', '(a) by June 3, 2030; and'];
    expect(listSpanTexts(list)).toEqual([list]);
  });

  test('sentences with the same effective date share one key date', () => {
    const texts = ['Fees begin June 3, 2030.', 'Fines begin June 3, 2030.'];
    expect(listSpanTexts(texts)).toEqual([texts]);
  });

  test('duties with the same deadline stay separate', () => {
    const texts = ['Paint signs by June 3, 2030.', 'Count buoys by June 3, 2030.'];
    expect(listSpanTexts(texts)).toEqual([[texts[0]], [texts[1]]]);
  });
});

test('any text gives valid key dates whose spans are in range', () => {
  const fragments =
    'Sec. 2. |(a) |(i) |:|. |“|”|🚢|by |until |within |9999 years |30 days |of this order |June 3, 2030|by June 31, 2030 |by May 1, 2031 |This order is effective ';
  const arbitraryText = fc.string({ unit: fc.constantFrom(...fragments.split('|')) });
  const property = fc.property(fc.array(arbitraryText), (texts) => {
    const spans = extractFromTexts(texts).flatMap((keyDate) => citedKeyDateSchema.parse(keyDate).sourceSpans);
    for (const { paragraphIndex, startOffset, endOffset } of spans) {
      expect(startOffset).toBeGreaterThanOrEqual(0);
      expect(endOffset).toBeGreaterThan(startOffset);
      expect(endOffset).toBeLessThanOrEqual(texts[paragraphIndex].length);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
