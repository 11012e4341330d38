import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { RADIUS } from '@/theme/metrics';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/ThemeContext';
import { getYear } from '@/utils/dates';
import { formatDayOfMonth, formatMonth } from '@/utils/formatDate';
import { AppText } from './AppText';
import { Row } from './Row';

interface Props {
  date: string;
  caption: string;
  children?: ReactNode;
}

/** A calendar tile beside a caption and a description. */
export function DateRow({ date, caption, children }: Props) {
  const styles = useStyles(createStyles);
  const { fontScale } = useLayoutMetrics();

  return (
    <Row gap={12} style={styles.row}>
      <View style={[styles.tile, { width: 18 + 32 * fontScale }]}>
        <AppText variant="overline" color="mutedText">
          {formatMonth(date)}
        </AppText>
        <AppText variant="heading" style={styles.day}>
          {formatDayOfMonth(date)}
        </AppText>
        <AppText variant="metadata" color="mutedText">
          {getYear(date)}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="overline" color="mutedText">
          {caption}
        </AppText>
        {children}
      </View>
    </Row>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { paddingVertical: 12 },
    tile: {
      alignItems: 'center',
      alignSelf: 'flex-start',
      paddingVertical: 5,
      borderRadius: RADIUS.control,
      backgroundColor: colors.fill,
    },
    day: { marginVertical: -2 },
    text: { flex: 1, gap: 3 },
  });
