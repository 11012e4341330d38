import { useFormatTotal } from '@/hooks/useFormatTotal';
import { getNounForm } from '@/utils/formatCount';
import type { PerspectiveHero, YearPeriod } from '../hero';
import { HeroCard } from './HeroCard';
import { StatisticTiles } from './StatisticTiles';
import { TopicComparison } from './TopicComparison';

export function PerspectiveCard({ hero }: { hero: PerspectiveHero }) {
  const formatTotal = useFormatTotal();
  const { year } = hero.current;

  const toStatistic = (caption: string, { count, range }: YearPeriod) => ({
    caption,
    value: formatTotal(count),
    unit: getNounForm(count, 'order'),
    publishedRange: range,
  });

  return (
    <HeroCard tag="Perspective" caption="No new orders this week">
      <StatisticTiles
        statistics={[
          toStatistic(`${year} so far`, hero.current),
          toStatistic(`By this date in ${year - 1}`, hero.previous),
        ]}
      />
      {hero.topics.length > 0 && <TopicComparison hero={hero} />}
    </HeroCard>
  );
}
