import type { OrderEntity } from '../orders/order.entity.js';
import type { BreakingAlert } from './push-service.js';

export const BREAKING_WINDOW_MS = 72 * 60 * 60 * 1000;
export const MIN_BREAKING_IMPACT_SCORE = 4;

/** Keeps a payload within the 4096 bytes of APNs and FCM, even if JSON escaping doubles the body. */
const MAX_BODY_BYTES = 1800;

function truncateToBytes(text: string, maxBytes: number): string {
  // `encodeInto` stops before the first character that does not fit completely.
  const { read } = new TextEncoder().encodeInto(text, new Uint8Array(maxBytes));
  return read === text.length ? text : `${text.slice(0, read)}…`;
}

/** The body is the official title, because a lock screen cannot label text as AI-generated. */
export function buildBreakingAlert(
  order: Pick<OrderEntity, 'documentNumber' | 'eoNumber' | 'title' | 'publishedAt'>,
): BreakingAlert {
  return {
    documentNumber: order.documentNumber,
    title: order.eoNumber === null ? 'Breaking: New executive order' : `Breaking: EO ${order.eoNumber}`,
    body: truncateToBytes(order.title, MAX_BODY_BYTES),
    expiresAt: new Date(order.publishedAt.getTime() + BREAKING_WINDOW_MS),
  };
}
