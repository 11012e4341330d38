import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { useOpenBrowse } from '@/hooks/useOpenBrowse';
import { RADIUS } from '@/theme/metrics';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/ThemeContext';
import type { DateRange } from '@/utils/dates';

interface Statistic {
  caption: string;
  value: string;
  unit: string;
  /** The orders behind the value; a tap opens them in Browse. */
  publishedRange: DateRange;
}

export function StatisticTiles({ statistics }: { statistics: Statistic[] }) {
  const styles = useStyles(createStyles);
  const openBrowse = useOpenBrowse();
  const { isLargeText } = useLayoutMetrics();

  return (
    <View style={[styles.tiles, !isLargeText && styles.horizontal]}>
      {statistics.map(({ caption, value, unit, publishedRange }) => (
        <Touchable
          key={caption}
          aria-label={`${caption}: ${value} ${unit}`}
          onPress={() => openBrowse({ publishedRange })}
          style={[styles.tile, !isLargeText && styles.equalTile]}
        >
          <AppText variant="overline" color="mutedText" style={styles.caption}>
            {caption}
          </AppText>
          <View style={styles.value}>
            <AppText variant="statistic">{value}</AppText>
            <AppText variant="metadata" color="mutedText">
              {unit}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    tiles: { gap: 8, marginTop: 10, marginBottom: 8 },
    horizontal: { flexDirection: 'row' },
    tile: {
      justifyContent: 'space-between',
      padding: 11,
      borderRadius: RADIUS.card,
      backgroundColor: colors.fill,
    },
    equalTile: { flex: 1 },
    caption: { letterSpacing: 0.3 },
    value: { flexDirection: 'row', alignItems: 'baseline', gap: 5 },
  });
