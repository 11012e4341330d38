import { memo } from 'react';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { useTheme } from '@/theme/ThemeContext';
import { BASELINE_Y, PLOT_HEIGHT, type PulseLayout, type PulsePoint } from '../pulseLayout';

interface Props {
  layout: PulseLayout;
  selectedPoint: PulsePoint | undefined;
}

export function PulsePlot({ layout, selectedPoint }: Props) {
  const { colors } = useTheme();
  const markedPoint = selectedPoint ?? layout.points[layout.points.length - 1];

  return (
    <Svg width={layout.width} height={PLOT_HEIGHT}>
      <Line x2={layout.width} y1={BASELINE_Y} y2={BASELINE_Y} stroke={colors.divider} />
      {selectedPoint && (
        <Line x1={selectedPoint.x} x2={selectedPoint.x} y2={PLOT_HEIGHT} stroke={colors.mutedMark} />
      )}
      <PulseSeries layout={layout} />
      {markedPoint && (
        <Circle
          cx={markedPoint.x}
          cy={markedPoint.y}
          r={8.5}
          fill="none"
          stroke={colors.brand}
          strokeWidth={1.5}
        />
      )}
    </Svg>
  );
}

/** Memoized, so that a drag redraws only the marker. */
const PulseSeries = memo(function PulseSeries({ layout }: { layout: PulseLayout }) {
  const { colors } = useTheme();

  return (
    <>
      {layout.priorLinePath !== null && (
        <Path d={layout.priorLinePath} fill="none" stroke={colors.mutedMark} strokeWidth={1.25} />
      )}
      <Path d={layout.currentAreaPath} fill={colors.brand} fillOpacity={0.12} />
      <Path d={layout.currentLinePath} fill="none" stroke={colors.brand} strokeWidth={1.6} />
      {layout.points
        .filter((point) => point.week.count > 0)
        .map(({ week, x, y, radius, isPriorYear }) => (
          <Circle
            key={week.range.from}
            cx={x}
            cy={y}
            r={radius}
            fill={isPriorYear ? colors.mutedMark : colors.brand}
            stroke={colors.surface}
          />
        ))}
    </>
  );
});
