import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** For a transparent target above a drawing: a press shades it, since fading would not show. */
  isOverlay?: boolean;
}

export function Touchable({ style, isOverlay, ...pressableProps }: Props) {
  const pressedStyle = isOverlay ? styles.shaded : styles.faded;
  return (
    <Pressable role="button" {...pressableProps} style={({ pressed }) => [style, pressed && pressedStyle]} />
  );
}

const styles = StyleSheet.create({
  faded: { opacity: 0.65 },
  shaded: { backgroundColor: 'rgba(128, 128, 128, 0.3)' },
});
