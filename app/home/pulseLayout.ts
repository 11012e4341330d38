import { area, curveMonotoneX, line } from 'd3-shape';
import { getYear } from '@/utils/dates';
import { formatMonth } from '@/utils/formatDate';
import type { Pulse, WeekStat } from './weekStats';

export const PLOT_HEIGHT = 92;

/** Leaves room for the ring around the marked week. */
const PLOT_PADDING = 11;
/** A tap this close to a dot takes the dot, although an empty week may be nearer. */
const DOT_TOUCH_RADIUS = 22;
/** Keeps a single order from filling the chart's height. */
const MIN_SCALE_COUNT = 4;

export const BASELINE_Y = PLOT_HEIGHT - PLOT_PADDING;

export interface PulsePoint {
  week: WeekStat;
  x: number;
  y: number;
  radius: number;
  isPriorYear: boolean;
}

export type PulseLayout = ReturnType<typeof layOutPulse>;

const getX = (point: PulsePoint) => point.x;
const getY = (point: PulsePoint) => point.y;
const buildLinePath = line(getX, getY).curve(curveMonotoneX);
const buildAreaPath = area(getX, BASELINE_Y, getY).curve(curveMonotoneX);

export function layOutPulse({ priorWeeks, currentWeeks }: Pulse, width: number) {
  const weeks = [...priorWeeks, ...currentWeeks];
  const maxCount = Math.max(MIN_SCALE_COUNT, ...weeks.map((week) => week.count));
  // In January each of this year's weeks is three times as wide, so that the new year can be seen.
  const getStepCount = (index: number) =>
    index + (priorWeeks.length > 0 ? 2 * Math.max(0, index - priorWeeks.length + 1) : 0);
  const stepWidth = (width - 2 * PLOT_PADDING) / getStepCount(weeks.length - 1);

  const points = weeks.map((week, index): PulsePoint => ({
    week,
    x: PLOT_PADDING + getStepCount(index) * stepWidth,
    y: BASELINE_Y - (week.count / maxCount) * (BASELINE_Y - PLOT_PADDING),
    radius: 1.8 + week.maxImpact * Math.min(0.7, stepWidth / 12),
    isPriorYear: index < priorWeeks.length,
  }));

  // This year's curve starts at the prior year's last point, so the line has no gap.
  const currentPoints = points.slice(Math.max(0, priorWeeks.length - 1));
  return {
    width,
    points,
    priorLinePath: buildLinePath(points.slice(0, priorWeeks.length)),
    currentLinePath: buildLinePath(currentPoints) ?? '',
    currentAreaPath: buildAreaPath(currentPoints) ?? '',
  };
}

/** Month labels at least `minSpacing` apart. With two years on the chart, each January shows its year. */
export function listAxisLabels({ points, width }: PulseLayout, minSpacing: number) {
  const hasTwoYears = points.some((point) => point.isPriorYear);
  const getMonth = (point: PulsePoint | undefined) => point?.week.range.from.slice(0, 7);
  const monthStarts = points.filter((point, index) => getMonth(point) !== getMonth(points[index - 1]));
  const monthWidth = width / (monthStarts.length + (hasTwoYears ? 3 : 0));
  const interval = [1, 2, 3, 6].find((monthCount) => monthCount * monthWidth >= minSpacing) ?? 12;

  return monthStarts
    .filter((_, index) => index % interval === 0)
    .map(({ x, week, isPriorYear }) => {
      const month = formatMonth(week.range.from);
      const text = hasTwoYears && month === 'Jan' ? String(getYear(week.range.from)) : month;
      return { x, text, isEmphasized: hasTwoYears && !isPriorYear };
    });
}

export function findNearestPoint(points: PulsePoint[], x: number): PulsePoint | undefined {
  const distances = points.map((point) => Math.abs(point.x - x));
  return points[distances.indexOf(Math.min(...distances))];
}

export function findTappedPoint(points: PulsePoint[], x: number): PulsePoint | undefined {
  const nearbyDots = points.filter(
    (point) => point.week.count > 0 && Math.abs(point.x - x) <= DOT_TOUCH_RADIUS,
  );
  return findNearestPoint(nearbyDots, x) ?? findNearestPoint(points, x);
}
