import { StyleSheet, View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  gap?: number;
  /** Pushes the first and last child to opposite ends. */
  isSpaceBetween?: boolean;
  canWrap?: boolean;
}

export function Row({ gap = 8, isSpaceBetween, canWrap, style, ...viewProps }: Props) {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        { columnGap: gap, rowGap: gap },
        isSpaceBetween && styles.spaceBetween,
        canWrap && styles.wrap,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spaceBetween: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap', flexShrink: 1 },
});
