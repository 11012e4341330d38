import { type AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useServices } from '@/store/AppContext';
import { formatCount } from '@/utils/formatCount';
import { formatDateRange } from '@/utils/formatDate';
import { findNearestPoint, findTappedPoint, type PulseLayout, type PulsePoint } from '../pulseLayout';
import type { WeekStat } from '../weekStats';
import { PulseAxis } from './PulseAxis';
import { PulsePlot } from './PulsePlot';

interface Props {
  layout: PulseLayout;
  selectedPoint: PulsePoint | undefined;
  onSelectWeek(week: WeekStat): void;
  onOpenWeek(week: WeekStat): void;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }];

export function PulseChart({ layout, selectedPoint, onSelectWeek, onOpenWeek }: Props) {
  const { device } = useServices();
  const { points } = layout;
  const activeIndex = selectedPoint ? points.indexOf(selectedPoint) : points.length - 1;
  const activeWeek = points[activeIndex]?.week;

  function selectPoint(point: PulsePoint | undefined) {
    if (!point || point === selectedPoint) return;
    device.playSelectionHaptic();
    onSelectWeek(point.week);
  }

  function openPoint(point: PulsePoint | undefined) {
    if (point) onOpenWeek(point.week);
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === 'activate') openPoint(points[activeIndex]);
    else selectPoint(points[activeIndex + (actionName === 'increment' ? 1 : -1)]);
  }

  // A drag that starts vertically fails, which leaves it to the scroll view.
  const drag = Gesture.Pan()
    .withTestId('pulse-drag')
    .runOnJS(true)
    .activeOffsetX([-6, 6])
    .failOffsetY([-10, 10])
    .onUpdate(({ x }) => selectPoint(findNearestPoint(points, x)));
  const tap = Gesture.Tap()
    .withTestId('pulse-tap')
    .runOnJS(true)
    .maxDistance(10)
    .onStart(({ x }) => openPoint(findTappedPoint(points, x)));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Orders published each week"
        aria-valuemin={0}
        aria-valuemax={points.length - 1}
        aria-valuenow={activeIndex}
        aria-valuetext={activeWeek && describeWeek(activeWeek)}
        accessibilityHint="Double tap to see this week’s orders"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onAccessibilityTap={() => openPoint(points[activeIndex])}
      >
        <PulsePlot layout={layout} selectedPoint={selectedPoint} />
        <PulseAxis layout={layout} />
      </View>
    </GestureDetector>
  );
}

function describeWeek({ range, count, maxImpact, runningTotal }: WeekStat): string {
  const impact = maxImpact > 0 ? `, highest impact ${maxImpact}` : '';
  return `${formatDateRange(range)}: ${formatCount(count, 'order')}${impact}, running total ${runningTotal}`;
}
