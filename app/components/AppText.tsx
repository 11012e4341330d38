import { Text, type TextProps } from 'react-native';
import type { ColorName } from '@/theme/theme';
import { useTheme } from '@/theme/ThemeContext';
import { MAX_FONT_SCALE, type TextVariant, TYPOGRAPHY } from '@/theme/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({ variant = 'body', color = 'text', style, ...textProps }: Props) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[TYPOGRAPHY[variant], { color: colors[color], flexShrink: 1 }, style]}
    />
  );
}
