import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeNeighborLists, normalizeVector, selectValidLists } from './nearest-neighbors.js';

function buildUnitVectors(vectors: number[][]) {
  return new Map(vectors.map((vector, index) => [`doc-${index}`, normalizeVector(vector)]));
}

test.each([
  ['a cosine of 0.8', [8, 6], [{ documentNumber: 'doc-1', similarity: 0.8 }]],
  ['a cosine just below 0.8', [8, 6.01], []],
  ['a zero vector', [0, 0], []],
  ['another dimension', [1, 0, 0], []],
])('applies the threshold to %s', async (_, vector, expected) => {
  const lists = await computeNeighborLists(buildUnitVectors([[3, 0], vector]), new Map());

  expect(lists.get('doc-0')).toEqual(expected);
});

test('an update after replacing and adding vectors equals a full comparison', async () => {
  const vector = fc.array(fc.nat(3), { minLength: 3, maxLength: 3 });
  const vectors = fc.array(vector, { minLength: 1, maxLength: 60, size: 'max' });

  await fc.assert(
    fc.asyncProperty(vectors, vector, fc.array(vector), async (initial, replacement, added) => {
      const initialLists = await computeNeighborLists(buildUnitVectors(initial), new Map());
      initialLists.delete('doc-0');
      const rows = [...initialLists].map(([documentNumber, neighbors]) => ({ documentNumber, neighbors }));
      const unitVectors = buildUnitVectors([...initial.with(0, replacement), ...added]);

      const updatedLists = await computeNeighborLists(unitVectors, selectValidLists(rows));

      expect(updatedLists).toEqual(await computeNeighborLists(unitVectors, new Map()));
    }),
    { seed: 4, numRuns: 50 },
  );
});

test('stops when the signal aborts', async () => {
  const computation = computeNeighborLists(buildUnitVectors([[1], [1]]), new Map(), AbortSignal.abort());

  await expect(computation).rejects.toThrow('aborted');
});
