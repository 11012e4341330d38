import { useState } from 'react';
import { Chip } from '@/components/Chip';
import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { TextButton } from '@/components/TextButton';
import { toggleItem } from '@/utils/toggleItem';

interface Props<Id> {
  title: string;
  options: { id: Id; label: string; icon?: IconName }[];
  selectedIds: Id[];
  onChange(selectedIds: Id[]): void;
  /** Options beyond this count are behind "Show all", unless they are selected. */
  previewCount?: number;
}

export function ChipGroup<Id extends string>({
  title,
  options,
  selectedIds,
  onChange,
  previewCount = Infinity,
}: Props<Id>) {
  const [initialIds] = useState(selectedIds);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleOptions = options.filter(
    ({ id }, index) => isExpanded || index < previewCount || initialIds.includes(id),
  );

  return (
    <Section title={title}>
      <Row canWrap>
        {visibleOptions.map(({ id, label, icon }) => (
          <Chip
            key={id}
            role="checkbox"
            icon={icon ?? (selectedIds.includes(id) ? 'checkmark' : undefined)}
            label={label}
            isSelected={selectedIds.includes(id)}
            onPress={() => onChange(toggleItem(selectedIds, id))}
          />
        ))}
        {visibleOptions.length < options.length && (
          <TextButton
            label="Show all"
            accessibilityLabel={`Show all: ${title}`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Row>
    </Section>
  );
}
