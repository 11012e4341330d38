import { type DateRange, getLast30Days, getYearToDate } from '@/utils/dates';

/** The Federal Register's API has no text before this date. */
export const COVERAGE_START_DATE = '1994-01-01';

export function listDatePresets(today: string): { label: string; range: DateRange | null }[] {
  return [
    { label: 'Any time', range: null },
    { label: 'Last 30 days', range: getLast30Days(today) },
    { label: 'This year', range: getYearToDate(today) },
  ];
}

export function findPresetLabel(range: DateRange | null, today: string): string | undefined {
  return listDatePresets(today).find(
    (preset) => preset.range?.from === range?.from && preset.range?.to === range?.to,
  )?.label;
}

/** Sets one end of `range`. The other end follows when the range would be inverted. */
export function setRangeEnd(range: DateRange, end: keyof DateRange, date: string): DateRange {
  const nextRange = { ...range, [end]: date };
  return nextRange.from <= nextRange.to ? nextRange : { from: date, to: date };
}
