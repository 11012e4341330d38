import type { ImpactScore } from '@/api/types';

export const IMPACT_SCORES: ImpactScore[] = [1, 2, 3, 4, 5];

export const IMPACT_LEVELS: Record<ImpactScore, { name: string; description: string }> = {
  1: { name: 'Routine', description: 'Ceremonial or administrative.' },
  2: { name: 'Limited', description: 'Starts a study, council or plan, or affects a narrow group.' },
  3: { name: 'Moderate', description: 'Changes policy within one agency.' },
  4: { name: 'Major', description: 'Changes rules, money or rights for a whole sector or a large group.' },
  5: { name: 'Broad', description: 'Has a national effect, or changes policy at several agencies.' },
};

export function formatImpact(score: ImpactScore | null): string {
  return score === null ? 'Not yet rated' : `Impact ${score}`;
}
