import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP } from '@/theme/metrics';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/ThemeContext';

interface Props {
  isLast: boolean;
  children: ReactNode;
}

const DOT_SIZE = 10;
/** Level with the first line of the entry's card. */
const DOT_TOP = 20;

export function TimelineEntry({ isLast, children }: Props) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.entry}>
      {!isLast && <View style={styles.connector} />}
      <View style={styles.dot} />
      {children}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    entry: { paddingLeft: DOT_SIZE + 8 },
    dot: {
      position: 'absolute',
      top: DOT_TOP,
      left: 0,
      width: DOT_SIZE,
      height: DOT_SIZE,
      borderRadius: DOT_SIZE / 2,
      backgroundColor: colors.brand,
    },
    connector: {
      position: 'absolute',
      top: DOT_TOP,
      bottom: -CARD_GAP - DOT_TOP,
      left: DOT_SIZE / 2 - 1,
      width: 2,
      backgroundColor: colors.brandBorder,
    },
  });
