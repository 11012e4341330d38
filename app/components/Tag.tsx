import { StyleSheet } from 'react-native';
import { RADIUS } from '@/theme/metrics';
import { type Tone, TONE_COLORS } from '@/theme/theme';
import { useTheme } from '@/theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon }: Props) {
  const { colors } = useTheme();
  const { background, content } = TONE_COLORS[tone];

  return (
    <Row gap={4} style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={12} color={content} />}
      <AppText variant="overline" color={content}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { flexShrink: 1, paddingHorizontal: 8, paddingVertical: 4, borderRadius: RADIUS.tag },
});
