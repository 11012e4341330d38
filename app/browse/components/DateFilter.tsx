import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { ListCard } from '@/components/ListCard';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useAppStore, useServices } from '@/store/AppContext';
import { type DateRange, subtractOneYear } from '@/utils/dates';
import { COVERAGE_START_DATE, findPresetLabel, listDatePresets, setRangeEnd } from '../datePresets';

interface Props {
  range: DateRange | null;
  onChange(range: DateRange | null): void;
}

const RANGE_ENDS = [
  { end: 'from', label: 'From' },
  { end: 'to', label: 'To' },
] as const;

export function DateFilter({ range, onChange }: Props) {
  const { DatePicker } = useServices();
  const today = useAppStore('environment', (state) => state.today);
  const [presetLabel, setPresetLabel] = useState(() => findPresetLabel(range, today));
  const isCustom = presetLabel === undefined;

  function selectRange(label: string | undefined, nextRange: DateRange | null) {
    setPresetLabel(label);
    onChange(nextRange);
  }

  return (
    <Section title="Published">
      <Row canWrap>
        {listDatePresets(today).map((preset) => (
          <Chip
            key={preset.label}
            role="radio"
            label={preset.label}
            isSelected={preset.label === presetLabel}
            onPress={() => selectRange(preset.label, preset.range)}
          />
        ))}
        <Chip
          role="radio"
          icon="calendar-outline"
          label="Pick dates"
          isSelected={isCustom}
          onPress={() => selectRange(undefined, range ?? { from: subtractOneYear(today), to: today })}
        />
      </Row>
      {isCustom && range && (
        <ListCard>
          {RANGE_ENDS.map(({ end, label }) => (
            <Row key={end} isSpaceBetween canWrap style={styles.row}>
              <AppText variant="rowTitle">{label}</AppText>
              <DatePicker
                accessibilityLabel={`Published ${end}`}
                value={range[end]}
                minDate={COVERAGE_START_DATE}
                maxDate={range.to > today ? range.to : today}
                onChange={(date) => onChange(setRangeEnd(range, end, date))}
              />
            </Row>
          ))}
        </ListCard>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 54, paddingVertical: 8, alignContent: 'center' } });
