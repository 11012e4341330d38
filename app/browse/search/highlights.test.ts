import * as fc from 'fast-check';
import { buildOrder } from '../../../test/support/orders';
import { selectOrders } from '../selectOrders';
import { getCardHighlights } from './highlights';
import { parseQuery } from './parseQuery';

const sliceRanges = (text, ranges) => ranges.map((range) => text.slice(range.startOffset, range.endOffset));

const fragmentArbitrary = fc.oneof(
  fc.constantFrom(
    ' ',
    'EO ',
    'AI',
    'tax',
    'é',
    'e\u0301',
    '\u0301',
    'İ',
    '’s',
    '.',
    ',000',
    '14',
    'FR',
    '(',
    '\\',
    '*',
  ),
  fc.string({ unit: 'binary', maxLength: 3 }),
);
const textArbitrary = fc.string({ unit: fragmentArbitrary, maxLength: 12 });

test.each([
  ['cote tar', 'Tariffs on Côte Verte', ['Tariffs', 'Côte']],
  ['AI', 'Aid for Artificial Intelligence', ['Artificial Intelligence']],
  ['(', 'Rope (Hemp)', ['(']],
])('"%s" highlights its matches in "%s"', (query, title, expectedTexts) => {
  const { titleRanges } = getCardHighlights(buildOrder({ title }), parseQuery(query));

  expect(sliceRanges(title, titleRanges)).toEqual(expectedTexts);
});

test('a match after the first sentence moves the excerpt to it', () => {
  const { excerpt, excerptRanges } = getCardHighlights(buildOrder(), parseQuery('progress'));

  expect(sliceRanges(excerpt, excerptRanges)).toEqual(['progress']);
});

test('any query on any title gives ranges inside the title', () => {
  const property = fc.property(textArbitrary, textArbitrary, (text, title) => {
    const query = parseQuery(text);
    const [order = buildOrder({ title })] = selectOrders([buildOrder({ title })], query, {}, 'newest');

    for (const { startOffset, endOffset } of getCardHighlights(order, query).titleRanges) {
      expect(title.slice(startOffset, endOffset)).toHaveLength(endOffset - startOffset);
    }
  });

  fc.assert(property, { seed: 6, numRuns: 1500 });
});
