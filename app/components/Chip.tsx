import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/metrics';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  accessibilityLabel?: string;
}

const CHIP_HEIGHT = 38;

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  isSelected,
  role = 'button',
  accessibilityLabel,
}: Props) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onBrand' : 'text';

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={(MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="label" color={color}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      flexShrink: 1,
      gap: 6,
      minHeight: CHIP_HEIGHT,
      paddingHorizontal: 14,
      paddingVertical: 6,
      borderRadius: RADIUS.pill,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.brand, backgroundColor: colors.brand },
  });
