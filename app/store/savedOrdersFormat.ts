import * as v from 'valibot';
import type { UserDataFormat } from './userDataPersistence';

const savedOrderSchema = v.object({
  id: v.string(),
  documentNumber: v.string(),
  note: v.string(),
  /** Text that was in the note editor when the app went to the background. */
  draft: v.optional(v.string()),
  savedAt: v.string(),
  // The number and title identify the note even when every cached copy of the order is gone.
  eoNumber: v.nullable(v.number()),
  title: v.string(),
  /** The changes that the order already had when it was saved. */
  initialChangeIds: v.array(v.string()),
  /** The changes that the user has seen, including the initial ones. */
  seenChangeIds: v.array(v.string()),
});

export type SavedOrder = v.InferOutput<typeof savedOrderSchema>;

export const SAVED_ORDERS_FORMAT: UserDataFormat<{ savedOrders: SavedOrder[] }> = {
  key: 'saved-orders',
  version: 1,
  schema: v.object({ savedOrders: v.array(savedOrderSchema) }),
  mergeData: (stored, current) => ({
    savedOrders: mergeSavedOrders([...current.savedOrders, ...stored.savedOrders]),
  }),
};

/** Keeps one entry per order, with the text of all its distinct notes. */
function mergeSavedOrders(savedOrders: SavedOrder[]): SavedOrder[] {
  const mergedOrders = new Map<string, SavedOrder>();
  for (const savedOrder of savedOrders) {
    const notes = new Set([savedOrder.note, mergedOrders.get(savedOrder.documentNumber)?.note]);
    mergedOrders.set(savedOrder.documentNumber, {
      ...savedOrder,
      note: [...notes].filter(Boolean).join('\n\n'),
    });
  }
  return [...mergedOrders.values()];
}
