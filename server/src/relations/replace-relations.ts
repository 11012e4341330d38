import { isDeepStrictEqual } from 'node:util';
import { Any, type EntityManager } from 'typeorm';
import { splitIntoBatches } from '../utils/split-into-batches.js';
import { RelationEntity } from './relation.entity.js';

/** Keeps one INSERT below PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 1000;

/** Writes the difference between the two sets and returns the document numbers at both ends of it. */
export async function replaceRelations(
  manager: EntityManager,
  storedRelations: RelationEntity[],
  nextRelations: RelationEntity[],
): Promise<string[]> {
  const removed = subtractRelations(storedRelations, nextRelations);
  const added = subtractRelations(nextRelations, storedRelations);

  if (removed.length > 0) await manager.delete(RelationEntity, { id: Any(removed.map(({ id }) => id)) });
  for (const batch of splitIntoBatches(added, INSERT_BATCH_SIZE)) {
    await manager.insert(RelationEntity, batch);
  }

  const documentNumbers = [...removed, ...added].flatMap(({ fromDoc, toDoc }) =>
    toDoc ? [fromDoc, toDoc] : [fromDoc],
  );
  return [...new Set(documentNumbers)];
}

function subtractRelations(relations: RelationEntity[], excluded: RelationEntity[]): RelationEntity[] {
  // The copies are plain objects, because `isDeepStrictEqual` also compares prototypes.
  const excludedById = new Map(excluded.map((relation) => [relation.id, { ...relation }]));
  return relations.filter((relation) => !isDeepStrictEqual({ ...relation }, excludedById.get(relation.id)));
}
