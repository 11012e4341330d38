import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { RADIUS } from '@/theme/metrics';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/ThemeContext';
import { Card } from './Card';

interface Props {
  accessibilityLabel: string;
  cardCount: number;
}

const LINE_SIZES = [
  { width: '28%', height: 24 },
  { width: '94%', height: 16 },
  { width: '70%', height: 16 },
  { width: '100%', height: 11 },
  { width: '45%', height: 11 },
] as const;

export function Skeleton({ accessibilityLabel, cardCount }: Props) {
  const styles = useStyles(createStyles);
  const opacity = useSharedValue(1);

  // Reanimated skips the animation when the system asks for reduced motion.
  useEffect(() => opacity.set(withRepeat(withTiming(0.55, { duration: 900 }), -1, true)), [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      style={[styles.list, { opacity }]}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.list}>
          {LINE_SIZES.map((size) => (
            <View key={size.width} style={[styles.line, size]} />
          ))}
        </Card>
      ))}
    </Animated.View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    list: { gap: 12 },
    line: { borderRadius: RADIUS.tag, backgroundColor: colors.divider },
  });
