import type { OrderEntity } from '../orders/order.entity.js';

export type SequencedOrder = Pick<OrderEntity, keyof typeof SEQUENCE_COLUMNS>;

export const SEQUENCE_COLUMNS = {
  documentNumber: true,
  eoNumber: true,
  signingDate: true,
  publicationDate: true,
} as const;

/** Sorts earlier orders first. Numbers are assigned in signing order; an unnumbered order is compared by date. */
export function compareOrders(first: SequencedOrder, second: SequencedOrder): number {
  if (first.eoNumber !== null && second.eoNumber !== null) return first.eoNumber - second.eoNumber;
  return getDateKey(first).localeCompare(getDateKey(second), 'en');
}

function getDateKey({ signingDate, publicationDate, documentNumber }: SequencedOrder): string {
  return `${signingDate ?? publicationDate} ${documentNumber}`;
}
