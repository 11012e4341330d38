import { compareOrders, type SequencedOrder } from '../order-sequence.js';
import { getPairKey, getRelationId } from '../relation-keys.js';
import type { RelationEntity } from '../relation.entity.js';
import type { NeighborLists } from './nearest-neighbors.js';

const MAX_SIMILAR_COUNT = 5;

/** Takes pairs from the most similar down, while both orders have fewer than `MAX_SIMILAR_COUNT`. */
export function selectSimilarRelations(
  orders: SequencedOrder[],
  neighborLists: NeighborLists,
  legalRelations: RelationEntity[],
): RelationEntity[] {
  const usedPairKeys = new Set(legalRelations.map(getPairKey));
  const similarCounts = new Map<SequencedOrder, number>();
  const getSimilarCount = (order: SequencedOrder) => similarCounts.get(order) ?? 0;

  const relations: RelationEntity[] = [];
  for (const { pair, similarity } of rankPairs(orders, neighborLists)) {
    if (pair.some((order) => getSimilarCount(order) >= MAX_SIMILAR_COUNT)) continue;
    const relation = createSimilarRelation(pair, similarity);
    if (usedPairKeys.has(getPairKey(relation))) continue;

    relations.push(relation);
    usedPairKeys.add(getPairKey(relation));
    for (const order of pair) similarCounts.set(order, getSimilarCount(order) + 1);
  }
  return relations;
}

/** Pairs with equal similarity keep the order of `orders`. */
function rankPairs(orders: SequencedOrder[], neighborLists: NeighborLists) {
  const ordersByDocumentNumber = new Map(orders.map((order) => [order.documentNumber, order]));
  return orders
    .flatMap((order) =>
      (neighborLists.get(order.documentNumber) ?? []).flatMap(({ documentNumber, similarity }) => {
        const neighbor = ordersByDocumentNumber.get(documentNumber);
        return neighbor ? [{ pair: [order, neighbor] as const, similarity }] : [];
      }),
    )
    .sort((first, second) => second.similarity - first.similarity);
}

function createSimilarRelation(
  [first, second]: readonly [SequencedOrder, SequencedOrder],
  similarity: number,
): RelationEntity {
  const [earlier, later] = compareOrders(first, second) < 0 ? [first, second] : [second, first];
  const relation: Omit<RelationEntity, 'id'> = {
    fromDoc: later.documentNumber,
    fromEoNumber: later.eoNumber,
    toDoc: earlier.documentNumber,
    toEoNumber: earlier.eoNumber,
    type: 'similar',
    isPartial: false,
    confidence: similarity,
    source: 'semantic',
    sourceSpans: [],
  };
  return { ...relation, id: getRelationId(relation) };
}
