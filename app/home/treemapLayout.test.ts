import * as fc from 'fast-check';
import { listOverlaps } from '../../test/support/geometry';
import { canFitContent, layOutTreemap } from './treemapLayout';

const LABELS = [
  'Infrastructure',
  'Foreign policy',
  'Environment',
  'Civil rights',
  'Trade',
  'Health',
  'Economy',
];

function buildTopicCounts(entries) {
  return entries
    .map(({ label, count }, index) => ({ topic: { id: String(index), label, icon: '' }, count }))
    .sort((left, right) => right.count - left.count);
}

function checkEveryLayout(checkLayout) {
  const entryArbitrary = fc.record({
    label: fc.constantFrom(...LABELS),
    count: fc.oneof(fc.integer({ min: 1, max: 4 }), fc.integer({ min: 1, max: 60 })),
  });
  const property = fc.property(
    fc.array(entryArbitrary, { minLength: 1, maxLength: 17, size: 'max' }),
    fc.record({ width: fc.constantFrom(288, 328, 398, 648), fontScale: fc.constantFrom(1, 1.3, 2) }),
    (entries, bounds) => checkLayout(layOutTreemap(buildTopicCounts(entries), bounds).tiles, bounds, entries),
  );
  fc.assert(property, { seed: 17, numRuns: 400 });
}

test('every topic has a tile that fits its label', () => {
  checkEveryLayout((tiles, bounds, entries) => {
    expect(tiles.filter((tile) => canFitContent(tile, bounds))).toHaveLength(entries.length);
  });
});

test('no tiles overlap', () => {
  checkEveryLayout((tiles) => {
    expect(listOverlaps(tiles)).toEqual([]);
  });
});

test('no tile leaves the width', () => {
  checkEveryLayout((tiles, { width }) => {
    expect(Math.max(...tiles.map((tile) => tile.x + tile.width))).toBeCloseTo(width);
  });
});

test('twice the count gives about twice the area', () => {
  const topicCounts = buildTopicCounts([
    { label: 'Trade', count: 4 },
    { label: 'Health', count: 2 },
  ]);

  const [larger, smaller] = layOutTreemap(topicCounts, { width: 358, fontScale: 1 }).tiles;

  expect((larger.width * larger.height) / (smaller.width * smaller.height)).toBeCloseTo(2, 1);
});
