import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import type { ColorName } from '@/theme/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  color?: ColorName;
  size?: number;
}

export function IconButton({ icon, accessibilityLabel, onPress, color = 'brand', size = 23 }: Props) {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
