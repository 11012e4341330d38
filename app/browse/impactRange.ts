import type { ImpactScore } from '@/api/types';
import type { ImpactRange } from '@/utils/orderFilters';

/** A tap outside the range extends it, a tap on an end shrinks it, and a tap inside selects that score alone. */
export function toggleImpactScore(range: ImpactRange | null, score: ImpactScore): ImpactRange | null {
  if (!range) return { min: score, max: score };
  const { min, max } = range;

  if (score < min) return { min: score, max };
  if (score > max) return { min, max: score };
  if (min === max) return null;
  if (score === min) return { min: (min + 1) as ImpactScore, max };
  if (score === max) return { min, max: (max - 1) as ImpactScore };
  return { min: score, max: score };
}

export function formatImpactRange({ min, max }: ImpactRange): string {
  return min === max ? String(min) : `${min} to ${max}`;
}
