import type { Order } from '@/api/types';
import { NO_BREAK_SPACE } from '@/theme/typography';
import { formatDate } from '@/utils/formatDate';
import { formatOrderReference, STATUS_LABELS } from '@/utils/orderLabels';
import { isRevokedOrSuperseded } from '@/utils/orderChanges';

/** `cause` is the order that `order.statusCause` names, when the phone has it. */
export function describeStatus({ legalStatus, statusCause }: Order, cause: Order | undefined) {
  const label = STATUS_LABELS[legalStatus];
  const date = cause?.signingDate ? ` on ${formatDate(cause.signingDate).replace(/ /g, NO_BREAK_SPACE)}` : '';
  const caveats = [
    statusCause?.source === 'disposition_notes' && 'This is according to the Federal Register’s notes.',
    cause && isRevokedOrSuperseded(cause) && `That order was itself later ${cause.legalStatus}.`,
    'Court rulings are not tracked.',
  ];

  return {
    headline: statusCause ? `${label} by ${formatOrderReference(statusCause.eoNumber)}${date}` : label,
    caveat: caveats.filter(Boolean).join(' '),
  };
}
