import { createStore } from 'zustand';
import type { Order } from '@/api/types';
import type { Device } from '@/services/services';
import { normalizeNote } from '@/utils/note';
import { getChangeId, listChanges } from '@/utils/orderChanges';
import type { SavedOrder } from './savedOrdersFormat';

/** Keeps a huge paste from making the stored list too large to read back. */
const MAX_DRAFT_LENGTH = 10_000;

interface SavedOrdersState {
  /** Most recently saved or changed first. */
  savedOrders: SavedOrder[];
  saveOrder(order: Order): void;
  deleteSavedOrder(documentNumber: string): void;
  setNote(documentNumber: string, text: string): void;
  setDraft(documentNumber: string, draft: string | undefined): void;
  /** Also moves the order to the top, so that its change is on screen. */
  markChangesSeen(order: Order): void;
}

export type SavedOrdersStore = ReturnType<typeof createSavedOrdersStore>;

export function findSavedOrder({ savedOrders }: SavedOrdersState, documentNumber: string) {
  return savedOrders.find((savedOrder) => savedOrder.documentNumber === documentNumber);
}

function updateSavedOrder(
  { savedOrders }: SavedOrdersState,
  documentNumber: string,
  changes: Partial<SavedOrder>,
) {
  return {
    savedOrders: savedOrders.map((savedOrder) =>
      savedOrder.documentNumber === documentNumber ? { ...savedOrder, ...changes } : savedOrder,
    ),
  };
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
      set(updateSavedOrder(get(), documentNumber, { note: normalizeNote(text), draft: undefined }));
    },

    setDraft(documentNumber, draft) {
      set(updateSavedOrder(get(), documentNumber, { draft: draft?.slice(0, MAX_DRAFT_LENGTH) }));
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
