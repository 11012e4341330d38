import type { LegalStatus } from '@/api/types';
import { isRevokedOrSuperseded } from '@/utils/orderChanges';
import { STATUS_LABELS } from '@/utils/orderLabels';
import { Tag } from './Tag';

export function StatusTag({ status }: { status: LegalStatus }) {
  return status === 'none_recorded' ? null : (
    <Tag
      label={STATUS_LABELS[status]}
      tone={isRevokedOrSuperseded({ legalStatus: status }) ? 'strong' : 'neutral'}
    />
  );
}
