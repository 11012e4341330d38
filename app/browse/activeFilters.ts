import type { AffectedGroup, Topic } from '@/api/types';
import { formatDateRange } from '@/utils/formatDate';
import type { OrderFilters } from '@/utils/orderFilters';
import { STATUS_LABELS } from '@/utils/orderLabels';
import { selectByIds } from '@/utils/selectByIds';
import { toggleItem } from '@/utils/toggleItem';
import { findPresetLabel } from './datePresets';
import { formatImpactRange } from './impactRange';

interface ActiveFilter {
  label: string;
  /** The change that removes this filter. */
  removal: Partial<OrderFilters>;
}

export function listActiveFilters(
  { topicIds, groupIds, impactRange, publishedRange, presidents, statuses }: OrderFilters,
  { topics, affectedGroups }: { topics: Topic[]; affectedGroups: AffectedGroup[] },
  today: string,
): ActiveFilter[] {
  const activeFilters: (ActiveFilter | null)[] = [
    ...selectByIds(topics, topicIds).map(({ id, label }) => ({
      label,
      removal: { topicIds: toggleItem(topicIds, id) },
    })),
    ...selectByIds(affectedGroups, groupIds).map(({ id, label }) => ({
      label,
      removal: { groupIds: toggleItem(groupIds, id) },
    })),
    impactRange && { label: `Impact ${formatImpactRange(impactRange)}`, removal: { impactRange: null } },
    publishedRange && {
      label: findPresetLabel(publishedRange, today) ?? `Published ${formatDateRange(publishedRange)}`,
      removal: { publishedRange: null },
    },
    ...presidents.map((name) => ({ label: name, removal: { presidents: toggleItem(presidents, name) } })),
    ...statuses.map((status) => ({
      label: STATUS_LABELS[status],
      removal: { statuses: toggleItem(statuses, status) },
    })),
  ];
  return activeFilters.filter((filter) => filter !== null);
}
