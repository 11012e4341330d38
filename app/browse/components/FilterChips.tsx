import { memo, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { useFollowedTopicIds } from '@/hooks/useFollowedTopicIds';
import { useAppStore } from '@/store/AppContext';
import { GUTTER } from '@/theme/metrics';
import { listActiveFilters } from '../activeFilters';
import type { FilterSheetTarget } from './FilterSheet';

export const FilterChips = memo(function FilterChips({
  onOpenSheet,
}: {
  onOpenSheet(target: FilterSheetTarget): void;
}) {
  const filters = useAppStore('filters', (state) => state.filters);
  const updateFilters = useAppStore('filters', (state) => state.updateFilters);
  const taxonomy = useAppStore('orders', (state) => state);
  const today = useAppStore('environment', (state) => state.today);
  const followedTopicIds = useFollowedTopicIds();
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => scrollViewRef.current?.scrollTo({ x: 0, animated: false }), [filters]);

  const isFollowingSelected =
    followedTopicIds.length > 0 &&
    followedTopicIds.length === filters.topicIds.length &&
    followedTopicIds.every((id) => filters.topicIds.includes(id));
  const activeFilters = listActiveFilters(filters, taxonomy, today);
  const activeCount = activeFilters.length;

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      <Chip
        icon="options-outline"
        label={activeCount > 0 ? `Filters · ${activeCount}` : 'Filters'}
        isSelected={activeCount > 0}
        onPress={() => onOpenSheet('all')}
      />
      {followedTopicIds.length > 0 && (
        <Chip
          role="checkbox"
          icon="pricetags-outline"
          label="Following"
          isSelected={isFollowingSelected}
          onPress={() => updateFilters({ topicIds: isFollowingSelected ? [] : followedTopicIds })}
        />
      )}
      {activeFilters.map(({ label, removal }) => (
        <Chip
          key={label}
          label={label}
          trailingIcon="close"
          accessibilityLabel={`Remove filter: ${label}`}
          onPress={() => updateFilters(removal)}
        />
      ))}
      {filters.topicIds.length === 0 && (
        <Chip label="Topic" trailingIcon="chevron-down" onPress={() => onOpenSheet('topics')} />
      )}
      {filters.groupIds.length === 0 && (
        <Chip label="Who is affected" trailingIcon="chevron-down" onPress={() => onOpenSheet('groups')} />
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -GUTTER },
  chips: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 3 },
});
