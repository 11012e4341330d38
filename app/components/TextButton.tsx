import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  icon?: IconName;
  accessibilityLabel?: string;
}

export function TextButton({ label, onPress, icon, accessibilityLabel }: Props) {
  return (
    <Touchable aria-label={accessibilityLabel ?? label} onPress={() => onPress()} style={styles.button}>
      {icon && <Icon name={icon} size={16} color="brand" />}
      <AppText variant="label" color="brand">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
  },
});
