import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/ThemeContext';

/** Rows with a divider between each two. */
export function DividedList({ children }: { children: ReactNode }) {
  const styles = useStyles(createStyles);
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({ divider: { borderTopWidth: 1, borderTopColor: colors.divider } });
