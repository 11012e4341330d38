import { memo, useState } from 'react';
import type { IconName } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { OptionRow } from '@/components/OptionRow';
import { Sheet } from '@/components/Sheet';
import { TextButton } from '@/components/TextButton';
import { useAppStore } from '@/store/AppContext';
import type { SortKey } from '@/utils/orderSorting';

const SORT_KEYS: SortKey[] = ['newest', 'impact', 'number'];

const SORT_OPTIONS: Record<SortKey, { title: string; icon: IconName }> = {
  newest: { title: 'Newest first', icon: 'time-outline' },
  impact: { title: 'Highest impact', icon: 'speedometer-outline' },
  number: { title: 'Order number', icon: 'list-outline' },
};

export const SortButton = memo(function SortButton() {
  const sortKey = useAppStore('filters', (state) => state.sortKey);
  const setSortKey = useAppStore('filters', (state) => state.setSortKey);
  const [isOpen, setIsOpen] = useState(false);
  const { title } = SORT_OPTIONS[sortKey];

  function selectSortKey(key: SortKey) {
    setSortKey(key);
    setIsOpen(false);
  }

  return (
    <>
      <TextButton
        icon="swap-vertical"
        label={title}
        accessibilityLabel={`Sort: ${title}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Sort by" onClose={() => setIsOpen(false)}>
          <ListCard>
            {SORT_KEYS.map((key) => (
              <OptionRow
                key={key}
                role="radio"
                {...SORT_OPTIONS[key]}
                isSelected={key === sortKey}
                onPress={() => selectSortKey(key)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
});
