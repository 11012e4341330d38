import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImpactScore } from '@/api/types';
import { useTheme } from '@/theme/ThemeContext';
import { formatImpact, IMPACT_LEVELS, IMPACT_SCORES } from '@/utils/impactLevels';
import { AppText } from './AppText';
import { Row } from './Row';

interface Props {
  score: ImpactScore | null;
  size?: 'small' | 'medium' | 'large';
}

const SEGMENT_WIDTHS = { small: 5, medium: 9, large: 15 };

export const ImpactMeter = memo(function ImpactMeter({ score, size = 'medium' }: Props) {
  const { colors } = useTheme();
  const variant = size === 'large' ? 'label' : 'metadata';

  if (score === null) {
    return (
      <AppText variant={variant} color="mutedText">
        {formatImpact(score)}
      </AppText>
    );
  }

  const labels = {
    small: String(score),
    medium: formatImpact(score),
    large: `${formatImpact(score)} · ${IMPACT_LEVELS[score].name}`,
  };
  return (
    <Row canWrap={size === 'large'}>
      <Row gap={2}>
        {IMPACT_SCORES.map((level) => (
          <View
            key={level}
            style={[
              styles.segment,
              { width: SEGMENT_WIDTHS[size], backgroundColor: level <= score ? colors.text : colors.track },
            ]}
          />
        ))}
      </Row>
      <AppText variant={variant}>{labels[size]}</AppText>
    </Row>
  );
});

const styles = StyleSheet.create({ segment: { height: 6, borderRadius: 2.5, opacity: 0.85 } });
