import { compareNewestFirst } from '@/utils/orderSorting';
import type { ApiClient } from './apiClient';
import type { OrderPage } from './types';

/** All pages received so far, merged into one. It is complete when `nextCursor` is null. */
export type Archive = OrderPage;

/**
 * Returns `cached` with every later change applied, or `cached` itself when nothing changed.
 * `onPartialArchive` receives the pages of a first sync as they arrive.
 */
export async function downloadArchive(
  api: ApiClient,
  cached: Archive | null,
  onPartialArchive?: (archive: Archive) => void,
): Promise<Archive> {
  const since = cached?.nextSince;
  const firstPage = await api.fetchOrderPage({ since });
  if (!cached) return fetchRemainingPages(api, firstPage, since, onPartialArchive);
  if (firstPage.datasetId !== cached.datasetId) return downloadArchive(api, null);

  const changes = await fetchRemainingPages(api, firstPage, since);
  return hasChanges(cached, changes) ? applyChanges(cached, changes) : cached;
}

async function fetchRemainingPages(
  api: ApiClient,
  firstPage: OrderPage,
  since: string | undefined,
  onPartialArchive?: (archive: Archive) => void,
): Promise<Archive> {
  const requestedCursors = new Set<string>();
  let archive = firstPage;

  while (archive.nextCursor !== null) {
    const cursor = archive.nextCursor;
    if (requestedCursors.has(cursor)) throw new Error(`GET /orders repeated nextCursor ${cursor}`);
    requestedCursors.add(cursor);
    onPartialArchive?.(archive);

    const page = await api.fetchOrderPage({ since, cursor });
    if (page.datasetId !== archive.datasetId) {
      throw new Error(`datasetId changed from ${archive.datasetId} to ${page.datasetId} during a sync`);
    }
    archive = { ...archive, orders: [...archive.orders, ...page.orders], nextCursor: page.nextCursor };
  }
  return archive;
}

function hasChanges(cached: Archive, changes: Archive): boolean {
  const serializeTaxonomy = ({ topics, affectedGroups }: Archive) => JSON.stringify([topics, affectedGroups]);
  return changes.orders.length > 0 || serializeTaxonomy(cached) !== serializeTaxonomy(changes);
}

function applyChanges(cached: Archive, changes: Archive): Archive {
  const latestOrders = new Map(
    [...cached.orders, ...changes.orders].map((order) => [order.documentNumber, order]),
  );
  return { ...changes, orders: [...latestOrders.values()].sort(compareNewestFirst) };
}
