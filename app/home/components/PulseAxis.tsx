import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { TYPOGRAPHY } from '@/theme/typography';
import { listAxisLabels, type PulseLayout } from '../pulseLayout';

const LABEL_WIDTH = 34;

export const PulseAxis = memo(function PulseAxis({ layout }: { layout: PulseLayout }) {
  const { fontScale } = useLayoutMetrics();
  const width = LABEL_WIDTH * fontScale;

  return (
    <View style={{ height: TYPOGRAPHY.metadata.lineHeight * fontScale }}>
      {listAxisLabels(layout, 1.4 * width).map(({ x, text, isEmphasized }) => (
        <AppText
          key={x}
          variant="metadata"
          color={isEmphasized ? 'brand' : 'mutedText'}
          style={[styles.label, { width, left: Math.min(Math.max(x - width / 2, 0), layout.width - width) }]}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ label: { position: 'absolute', textAlign: 'center' } });
