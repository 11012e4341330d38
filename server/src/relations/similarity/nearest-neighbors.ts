import { setImmediate } from 'node:timers/promises';
import type { Neighbor } from '../embedding.entity.js';

const MIN_SIMILARITY = 0.8;

/** For unit vectors, cosine = 1 - squared distance / 2. The margin absorbs float32 rounding. */
const MAX_SQUARED_DISTANCE = 2 * (1 - MIN_SIMILARITY) + 5e-7;

/** Exceeds the 5 that are shown, because legal relations and full orders disqualify some neighbors. */
const MAX_NEIGHBOR_COUNT = 15;

export type NeighborLists = Map<string, Neighbor[]>;

/** Returns the lists that can be extended: those whose own vector and neighbors' vectors are unchanged. */
export function selectValidLists(
  rows: { documentNumber: string; neighbors: Neighbor[] | null }[],
): NeighborLists {
  const compared = new Set(rows.filter((row) => row.neighbors).map((row) => row.documentNumber));
  return new Map(
    rows.flatMap(({ documentNumber, neighbors }) =>
      neighbors?.every((neighbor) => compared.has(neighbor.documentNumber))
        ? [[documentNumber, neighbors]]
        : [],
    ),
  );
}

/**
 * Returns the neighbor list of every unit vector. Two vectors that both have an entry in `validLists` are
 * not compared again, so one new order costs one pass. The result equals that of a full comparison.
 */
export async function computeNeighborLists(
  unitVectors: Map<string, Float32Array>,
  validLists: NeighborLists,
  signal?: AbortSignal,
): Promise<NeighborLists> {
  const entries = [...unitVectors].map(([documentNumber, vector]) => ({
    documentNumber,
    vector,
    neighbors: [...(validLists.get(documentNumber) ?? [])],
  }));
  const compared = entries.filter((entry) => validLists.has(entry.documentNumber));
  const pending = entries.filter((entry) => !validLists.has(entry.documentNumber));

  for (const entry of pending) {
    for (const other of compared) {
      const similarity = computeSimilarity(entry.vector, other.vector);
      if (similarity === null) continue;
      insertNeighbor(entry.neighbors, { documentNumber: other.documentNumber, similarity });
      insertNeighbor(other.neighbors, { documentNumber: entry.documentNumber, similarity });
    }
    compared.push(entry);
    // API requests share this event loop.
    await setImmediate(undefined, { signal });
  }
  return new Map(entries.map(({ documentNumber, neighbors }) => [documentNumber, neighbors]));
}

/** A zero vector has no direction and becomes an empty vector, which is similar to none. */
export function normalizeVector(vector: number[]): Float32Array {
  const magnitude = Math.hypot(...vector);
  return new Float32Array(magnitude > 0 ? vector.map((component) => component / magnitude) : []);
}

/** Returns the cosine, or null below `MIN_SIMILARITY`. The distance only grows, so most pairs exit early. */
function computeSimilarity(first: Float32Array, second: Float32Array): number | null {
  const dimension = first.length;
  if (dimension === 0 || dimension !== second.length) return null;

  let squaredDistance = 0;
  for (let index = 0; index < dimension; index++) {
    const difference = (first[index] ?? 0) - (second[index] ?? 0);
    squaredDistance += difference * difference;
    if (squaredDistance > MAX_SQUARED_DISTANCE) return null;
  }
  return Math.round((1 - squaredDistance / 2) * 1e6) / 1e6;
}

/** Ties are broken by document number, so the list does not depend on the order of insertion. */
function insertNeighbor(neighbors: Neighbor[], neighbor: Neighbor): void {
  if (neighbors.some(({ documentNumber }) => documentNumber === neighbor.documentNumber)) return;
  const precedingIndex = neighbors.findLastIndex(
    ({ similarity, documentNumber }) =>
      similarity > neighbor.similarity ||
      (similarity === neighbor.similarity && documentNumber < neighbor.documentNumber),
  );
  neighbors.splice(precedingIndex + 1, 0, neighbor);
  if (neighbors.length > MAX_NEIGHBOR_COUNT) neighbors.pop();
}
