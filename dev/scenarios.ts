import type { ImpactScore } from '@/api/types';
import { addDays, toCalendarDate } from '@/utils/dates';
import { buildOrder } from './fakes/buildOrder';

export const SCENARIO_NAMES = [
  'breaking',
  'this-week',
  'perspective',
  'busy-week',
  'january',
  'unrated',
] as const;

type ScenarioName = (typeof SCENARIO_NAMES)[number];

interface Scenario {
  /** In the device's time zone. */
  localTime: string;
  /** The scores of the orders published yesterday; null for an order without a summary. */
  recentScores: (ImpactScore | null)[];
  /** Days between today and the newest of the older orders. */
  historyGapDays: number;
}

const SCENARIOS: Record<ScenarioName, Scenario> = {
  breaking: { localTime: '2030-10-09T09:00', recentScores: [5, 4, 4, 2], historyGapDays: 5 },
  'this-week': { localTime: '2030-10-09T09:00', recentScores: [3, 2, 3, 1], historyGapDays: 5 },
  perspective: { localTime: '2030-11-12T09:00', recentScores: [], historyGapDays: 9 },
  'busy-week': {
    localTime: '2030-04-10T09:00',
    recentScores: [3, 2, 3, 1, 2, 3, 3, 2, 1, 2, 3, null],
    historyGapDays: 5,
  },
  january: { localTime: '2031-01-09T09:00', recentScores: [], historyGapDays: 32 },
  unrated: { localTime: '2030-10-09T09:00', recentScores: [null, null], historyGapDays: 32 },
};

const SUBJECTS = [
  {
    title: 'Shortening Customs Inspections at Small Ports',
    topic: 'trade',
    action: 'shorten cargo inspections',
  },
  {
    title: 'Updating Records at Rural Clinics',
    topic: 'health',
    action: 'help rural clinics update their records',
  },
  {
    title: 'Simplifying Federal Travel Forms',
    topic: 'government',
    action: 'merge their travel forms into one',
  },
  { title: 'Mapping Spare Capacity in the Electric Grid', topic: 'energy', action: 'map unused power lines' },
  { title: 'Adopting One Export Certificate', topic: 'trade', action: 'accept a single export certificate' },
  {
    title: 'Recognizing Apprenticeships Across State Lines',
    topic: 'labor',
    action: 'honor training from any state',
  },
  {
    title: 'Testing Backup Systems for Weather Satellites',
    topic: 'technology',
    action: 'test satellite backups',
  },
] as const;

/** Uneven, so that the weekly counts vary. */
const HISTORY_INTERVAL_DAYS = [0, 1, 6, 0, 2, 9, 1, 17, 5, 0, 12, 3, 8];
const HISTORY_ORDER_COUNT = 150;

export function buildScenario(name: ScenarioName) {
  const { localTime, recentScores, historyGapDays } = SCENARIOS[name];
  const now = new Date(localTime).getTime();
  const entries = recentScores.map((impactScore) => ({ impactScore, ageDays: 1 }));

  let ageDays = historyGapDays;
  for (let index = 0; index < HISTORY_ORDER_COUNT; index += 1) {
    ageDays += HISTORY_INTERVAL_DAYS[index % HISTORY_INTERVAL_DAYS.length] ?? 0;
    entries.push({ impactScore: (((index * 3) % 5) + 1) as ImpactScore, ageDays });
  }

  const orders = entries.map((entry, index) => {
    const { title, topic, action } = SUBJECTS[index % SUBJECTS.length] ?? SUBJECTS[0];
    return buildOrder({
      eoNumber: 90000 + entries.length - index,
      title,
      publicationDate: addDays(toCalendarDate(now), -entry.ageDays),
      impactScore: entry.impactScore,
      topics: [topic],
      action,
    });
  });
  return { now, orders };
}
