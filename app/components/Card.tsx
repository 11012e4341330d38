import { StyleSheet, View, type ViewProps } from 'react-native';
import { CARD_BORDER_WIDTH, CARD_PADDING, RADIUS } from '@/theme/metrics';
import type { ColorName, Theme } from '@/theme/theme';
import { useStyles, useTheme } from '@/theme/ThemeContext';

interface Props extends ViewProps {
  /** Colour of the left border, which marks a card that is about orders. */
  edgeColor?: ColorName;
}

export function Card({ edgeColor, style, ...viewProps }: Props) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const edgeStyle = edgeColor && [styles.edge, { borderLeftColor: colors[edgeColor] }];
  return <View {...viewProps} style={[styles.card, edgeStyle, style]} />;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      gap: 8,
      paddingHorizontal: CARD_PADDING,
      paddingVertical: CARD_PADDING,
      borderRadius: RADIUS.card,
      borderWidth: CARD_BORDER_WIDTH,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
      boxShadow: '0 1px 3px rgba(0, 0, 0, 0.06)',
    },
    edge: { borderLeftWidth: 3, paddingLeft: CARD_PADDING - 2 },
  });
