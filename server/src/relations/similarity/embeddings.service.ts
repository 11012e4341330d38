import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { Any, DataSource } from 'typeorm';
import type { OrderTextEntity } from '../../order-text/order-text.entity.js';
import { OrderEntity } from '../../orders/order.entity.js';
import { EmbeddingModel } from '../embedding-model.js';
import { EmbeddingEntity } from '../embedding.entity.js';
import { updateDerivedRows } from '../update-derived-rows.js';
import { buildEmbeddingInput } from './embedding-input.js';
import {
  computeNeighborLists,
  type NeighborLists,
  normalizeVector,
  selectValidLists,
} from './nearest-neighbors.js';

const EMBEDDING_BATCH_SIZE = 32;
const VECTOR_PAGE_SIZE = 100;

/** The driver parses JSON faster than an array literal. */
const SELECT_VECTORS = `
  SELECT "documentNumber", to_json(vector) AS vector FROM embeddings WHERE "documentNumber" = ANY($1)`;

const UPDATE_NEIGHBORS = `
  UPDATE embeddings SET neighbors = list.value
  FROM jsonb_each($1) AS list WHERE embeddings."documentNumber" = list.key`;

/** Maintains the `embeddings` table. The caller ensures that only one update runs at a time. */
@Injectable()
export class EmbeddingsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly model: EmbeddingModel,
  ) {}

  /**
   * Embeds each text that has no vector of the configured model.
   * @throws ModelUnavailableError after storing the batches that succeeded.
   */
  embedPendingTexts(signal?: AbortSignal): Promise<void> {
    return updateDerivedRows(this.dataSource, {
      entity: EmbeddingEntity,
      outdatedCondition: 'derived.model <> :model',
      parameters: { model: this.model.name },
      batchSize: EMBEDDING_BATCH_SIZE,
      deriveRows: (texts) => this.embedBatch(texts, signal),
    });
  }

  /** Returns the neighbors of every vector. Reads no vector when none was added or replaced. */
  async updateNeighborLists(signal?: AbortSignal): Promise<NeighborLists> {
    const rows = await this.dataSource.manager.find(EmbeddingEntity, {
      select: { documentNumber: true, neighbors: true },
      where: { model: this.model.name },
    });
    const validLists = selectValidLists(rows);
    if (validLists.size === rows.length) return validLists;

    const unitVectors = await this.loadUnitVectors(rows.map((row) => row.documentNumber));
    const lists = await computeNeighborLists(unitVectors, validLists, signal);
    const changedLists = [...lists].filter(
      ([documentNumber, neighbors]) => !isDeepStrictEqual(neighbors, validLists.get(documentNumber)),
    );
    // One statement: a vector counts as compared only once it is in the other vectors' lists.
    await this.dataSource.query(UPDATE_NEIGHBORS, [Object.fromEntries(changedLists)]);
    return lists;
  }

  private async embedBatch(texts: OrderTextEntity[], signal?: AbortSignal): Promise<EmbeddingEntity[]> {
    signal?.throwIfAborted();
    const orders = await this.dataSource.manager.find(OrderEntity, {
      select: { documentNumber: true, title: true },
      where: { documentNumber: Any(texts.map((text) => text.documentNumber)) },
    });
    const titles = new Map(orders.map((order) => [order.documentNumber, order.title]));
    const inputs = texts.map((text) =>
      buildEmbeddingInput(titles.get(text.documentNumber) ?? '', text.paragraphs),
    );

    const vectors = await this.model.embedTexts(inputs, signal);
    return texts.flatMap(({ documentNumber }, index) => {
      const vector = vectors[index];
      return vector ? [{ documentNumber, model: this.model.name, vector, neighbors: null }] : [];
    });
  }

  private async loadUnitVectors(documentNumbers: string[]): Promise<Map<string, Float32Array>> {
    const unitVectors = new Map<string, Float32Array>();
    for (let offset = 0; offset < documentNumbers.length; offset += VECTOR_PAGE_SIZE) {
      const page = documentNumbers.slice(offset, offset + VECTOR_PAGE_SIZE);
      const rows = await this.dataSource.query<{ documentNumber: string; vector: number[] }[]>(
        SELECT_VECTORS,
        [page],
      );
      for (const row of rows) unitVectors.set(row.documentNumber, normalizeVector(row.vector));
    }
    return unitVectors;
  }
}
