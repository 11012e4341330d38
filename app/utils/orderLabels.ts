import type { KeyDate, LegalStatus, Order } from '@/api/types';
import { formatDate } from './formatDate';
import { formatImpact } from './impactLevels';

export const STATUS_LABELS: Record<LegalStatus, string> = {
  none_recorded: 'No revocation recorded',
  amended: 'Amended',
  partially_revoked: 'Partly revoked',
  revoked: 'Revoked',
  superseded: 'Superseded',
  reinstated: 'Reinstated',
};

export const KEY_DATE_LABELS: Record<KeyDate['kind'], string> = {
  deadline: 'Deadline',
  effective: 'Takes effect',
  end: 'Ends',
};

export const MISSING_SUMMARY_LABEL = 'Summary in progress';

export function formatOrderNumber(eoNumber: number | null): string {
  return eoNumber === null ? 'Unnumbered' : `EO ${eoNumber}`;
}

/** The order's number as it reads inside a sentence. */
export function formatOrderReference(eoNumber: number | null): string {
  return eoNumber === null ? 'an unnumbered order' : formatOrderNumber(eoNumber);
}

export function formatCardDate({ signingDate, publicationDate }: Order): string {
  return signingDate ? `Signed ${formatDate(signingDate)}` : `Published ${formatDate(publicationDate)}`;
}

/** The screen-reader label of a card or row that opens `order`. */
export function describeOrder(order: Order): string {
  const { impactScore, firstSentence } = order.summary;
  return [
    order.title,
    formatOrderNumber(order.eoNumber),
    formatCardDate(order),
    order.legalStatus !== 'none_recorded' && STATUS_LABELS[order.legalStatus],
    formatImpact(impactScore),
    firstSentence ? `AI summary: ${firstSentence}` : MISSING_SUMMARY_LABEL,
  ]
    .filter(Boolean)
    .join('. ');
}
