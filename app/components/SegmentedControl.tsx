import { StyleSheet, View } from 'react-native';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { RADIUS } from '@/theme/metrics';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Segment {
  label: string;
  caption?: string;
  isSelected: boolean;
  onPress(): void;
}

interface Props {
  /** `checkbox` when several segments can be selected together. */
  role: 'radio' | 'checkbox';
  segments: Segment[];
}

export function SegmentedControl({ role, segments }: Props) {
  const styles = useStyles(createStyles);
  const { isLargeText } = useLayoutMetrics();

  return (
    <View style={[styles.control, !isLargeText && styles.horizontal]}>
      {segments.map(({ label, caption, isSelected, onPress }) => (
        <Touchable
          key={label}
          role={role}
          aria-label={caption ? `${label} ${caption}` : label}
          aria-checked={isSelected}
          onPress={onPress}
          style={[
            styles.segment,
            isLargeText ? styles.stackedSegment : styles.equalSegment,
            isSelected && styles.selected,
          ]}
        >
          <AppText variant="label" color={isSelected ? 'onBrand' : 'text'}>
            {label}
          </AppText>
          {caption !== undefined && (
            <AppText variant="metadata" color={isSelected ? 'onBrand' : 'text'}>
              {caption}
            </AppText>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    control: { gap: 2, borderRadius: RADIUS.control, overflow: 'hidden' },
    horizontal: { flexDirection: 'row' },
    segment: {
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: 46,
      paddingVertical: 6,
      backgroundColor: colors.fill,
    },
    equalSegment: { flex: 1 },
    stackedSegment: { flexDirection: 'row', gap: 10 },
    selected: { backgroundColor: colors.brand },
  });
