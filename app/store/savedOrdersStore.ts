import * as v from 'valibot';
import { createStore } from 'zustand';
import type { Order } from '@/api/types';
import type { Device } from '@/services/services';
import { normalizeNote } from '@/utils/note';
import { getChangeId, listChanges } from '@/utils/orderChanges';
import type { UserDataFormat } from './userDataPersistence';

const savedOrderSchema = v.object({
  id: v.string(),
  documentNumber: v.string(),
  note: v.string(),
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
};

interface SavedOrdersState {
  /** Most recently saved or changed first. */
  savedOrders: SavedOrder[];
  saveOrder(order: Order): void;
  deleteSavedOrder(documentNumber: string): void;
  setNote(documentNumber: string, text: string): void;
  /** Also moves the order to the top, so that its change is on screen. */
  markChangesSeen(order: Order): void;
}

export type SavedOrdersStore = ReturnType<typeof createSavedOrdersStore>;

export function findSavedOrder({ savedOrders }: SavedOrdersState, documentNumber: string) {
  return savedOrders.find((savedOrder) => savedOrder.documentNumber === documentNumber);
}

export function createSavedOrdersStore(device: Device) {
  return createStore<SavedOrdersState>((set, get) => ({
    savedOrders: [],

    saveOrder(order) {
      if (findSavedOrder(get(), order.documentNumber)) return;
      const changeIds = listChanges(order).map(getChangeId);
      const savedOrder: SavedOrder = {
        id: device.createUuid(),
        documentNumber: order.documentNumber,
        note: '',
        savedAt: new Date(device.getNow()).toISOString(),
        eoNumber: order.eoNumber,
        title: order.title,
        initialChangeIds: changeIds,
        seenChangeIds: changeIds,
      };
      set({ savedOrders: [savedOrder, ...get().savedOrders] });
    },

    deleteSavedOrder(documentNumber) {
      set({
        savedOrders: get().savedOrders.filter((savedOrder) => savedOrder.documentNumber !== documentNumber),
      });
    },

    setNote(documentNumber, text) {
      set({
        savedOrders: get().savedOrders.map((savedOrder) =>
          savedOrder.documentNumber === documentNumber
            ? { ...savedOrder, note: normalizeNote(text) }
            : savedOrder,
        ),
      });
    },

    markChangesSeen(order) {
      const savedOrder = findSavedOrder(get(), order.documentNumber);
      if (!savedOrder) return;
      const otherOrders = get().savedOrders.filter((other) => other !== savedOrder);
      set({
        savedOrders: [{ ...savedOrder, seenChangeIds: listChanges(order).map(getChangeId) }, ...otherOrders],
      });
    },
  }));
}
