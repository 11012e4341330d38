import type { Order } from '@/api/types';
import { normalizeText } from './normalizeText';

interface SearchText {
  /** The normalized number, title, president and summary, followed by a space. */
  words: string;
  /** The normalized order number, citation and document number. */
  identifiers: string[];
}

// A sync replaces only the orders that changed, so the entries of all others stay valid.
const searchTexts = new WeakMap<Order, SearchText>();

export function getSearchText(order: Order): SearchText {
  let searchText = searchTexts.get(order);
  if (!searchText) {
    const eoNumber = String(order.eoNumber ?? '');
    searchText = {
      words: `${normalizeText(`EO ${eoNumber} ${order.title} ${order.president ?? ''} ${order.summary.plainSummary ?? ''}`)} `,
      identifiers: [eoNumber, normalizeText(order.citation ?? ''), normalizeText(order.documentNumber)],
    };
    searchTexts.set(order, searchText);
  }
  return searchText;
}
