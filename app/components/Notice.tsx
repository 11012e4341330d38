import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/theme/metrics';
import { type Tone, TONE_COLORS } from '@/theme/theme';
import { useTheme } from '@/theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  tone?: Exclude<Tone, 'strong'>;
  /** `TextButton` elements. */
  children?: ReactNode;
}

export function Notice({ icon, title, message, tone = 'neutral', children }: Props) {
  const { colors } = useTheme();
  const { background, border, content } = TONE_COLORS[tone];

  return (
    <View style={[styles.notice, { backgroundColor: colors[background], borderColor: colors[border] }]}>
      <Icon name={icon} size={19} color={content} />
      <View style={styles.content}>
        <AppText variant="bodySmall">
          <AppText variant="label">{title}</AppText> {message}
        </AppText>
        {children ? (
          <Row canWrap style={styles.actions}>
            {children}
          </Row>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  content: { flex: 1 },
  actions: { columnGap: 20, rowGap: 0, marginTop: -4, marginBottom: -10 },
});
