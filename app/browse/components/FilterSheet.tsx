import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { LegalStatus } from '@/api/types';
import { Button } from '@/components/Button';
import { getTopicIcon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { useFormatTotal } from '@/hooks/useFormatTotal';
import { useAppStore } from '@/store/AppContext';
import { getNounForm } from '@/utils/formatCount';
import { IMPACT_LEVELS, IMPACT_SCORES } from '@/utils/impactLevels';
import { filterOrders, isInImpactRange, type OrderFilters } from '@/utils/orderFilters';
import { STATUS_LABELS } from '@/utils/orderLabels';
import { formatImpactRange, toggleImpactScore } from '../impactRange';
import type { SearchQuery } from '../search/parseQuery';
import { selectOrders } from '../selectOrders';
import { ChipGroup } from './ChipGroup';
import { DateFilter } from './DateFilter';

/** The group that opens with all its options showing. */
export type FilterSheetTarget = 'all' | 'topics' | 'groups';

interface Props {
  target: FilterSheetTarget;
  query: SearchQuery;
  onClose(): void;
}

const STATUS_OPTIONS = Object.entries(STATUS_LABELS).map(([id, label]) => ({ id: id as LegalStatus, label }));

export function FilterSheet({ target, query, onClose }: Props) {
  const { orders, topics, affectedGroups } = useAppStore('orders', (state) => state);
  const { filters, updateFilters, resetFilters } = useAppStore('filters', (state) => state);
  const formatTotal = useFormatTotal();
  const [draft, setDraft] = useState(filters);
  const updateDraft = (changes: Partial<OrderFilters>) => setDraft({ ...draft, ...changes });

  const searchResults = useMemo(() => selectOrders(orders, query, {}, 'newest'), [orders, query]);
  const resultCount = filterOrders(searchResults, draft).length;
  const presidents = useMemo(() => [...new Set(orders.flatMap((order) => order.president ?? []))], [orders]);

  function applyDraft() {
    updateFilters(draft);
    onClose();
  }

  function showAllOrders() {
    resetFilters();
    onClose();
  }

  const footer = (
    <Row style={styles.footer}>
      <Button variant="secondary" label="Reset" onPress={showAllOrders} style={styles.resetButton} />
      <Button
        label={`Apply · ${formatTotal(resultCount)} ${getNounForm(resultCount, 'order')}`}
        onPress={applyDraft}
        style={styles.applyButton}
      />
    </Row>
  );

  return (
    <Sheet title="Filters" footer={footer} onClose={onClose}>
      <ChipGroup
        title="Topics"
        options={topics.map((topic) => ({ ...topic, icon: getTopicIcon(topic) }))}
        selectedIds={draft.topicIds}
        previewCount={target === 'topics' ? undefined : 7}
        onChange={(topicIds) => updateDraft({ topicIds })}
      />
      <ChipGroup
        title="Who is affected"
        options={affectedGroups}
        selectedIds={draft.groupIds}
        previewCount={target === 'groups' ? undefined : 6}
        onChange={(groupIds) => updateDraft({ groupIds })}
      />
      <Section title="Impact" caption={draft.impactRange ? formatImpactRange(draft.impactRange) : 'Any'}>
        <SegmentedControl
          role="checkbox"
          segments={IMPACT_SCORES.map((score) => ({
            label: String(score),
            caption: IMPACT_LEVELS[score].name,
            isSelected: draft.impactRange !== null && isInImpactRange(score, draft.impactRange),
            onPress: () => updateDraft({ impactRange: toggleImpactScore(draft.impactRange, score) }),
          }))}
        />
      </Section>
      <DateFilter
        range={draft.publishedRange}
        onChange={(publishedRange) => updateDraft({ publishedRange })}
      />
      <ChipGroup
        title="President"
        options={presidents.map((name) => ({ id: name, label: name }))}
        selectedIds={draft.presidents}
        onChange={(names) => updateDraft({ presidents: names })}
      />
      <ChipGroup
        title="Status"
        options={STATUS_OPTIONS}
        selectedIds={draft.statuses}
        onChange={(statuses) => updateDraft({ statuses })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'stretch' },
  resetButton: { minWidth: '32%' },
  applyButton: { flex: 1 },
});
