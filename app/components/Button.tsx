import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  variant?: 'primary' | 'secondary';
  icon?: IconName;
  /** Disables the button and appears below its label. */
  disabledReason?: string;
  style?: StyleProp<ViewStyle>;
}

const BUTTON_COLORS = {
  primary: { background: 'brand', content: 'onBrand' },
  secondary: { background: 'fill', content: 'text' },
  disabled: { background: 'fill', content: 'mutedText' },
} as const;

export function Button({ label, onPress, variant = 'primary', icon, disabledReason, style }: Props) {
  const { colors } = useTheme();
  const isDisabled = disabledReason !== undefined;
  const { background, content } = BUTTON_COLORS[isDisabled ? 'disabled' : variant];

  return (
    <Touchable
      aria-label={isDisabled ? `${label}. ${disabledReason}` : label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      {icon && !isDisabled && <Icon name={icon} color={content} />}
      <View style={styles.text}>
        <AppText variant="button" color={content} style={styles.label}>
          {label}
        </AppText>
        {isDisabled && (
          <AppText variant="caption" color={content} style={styles.label}>
            {disabledReason}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
  },
  text: { flexShrink: 1 },
  label: { textAlign: 'center' },
});
