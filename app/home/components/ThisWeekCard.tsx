import { DividedList } from '@/components/DividedList';
import { useFormatTotal } from '@/hooks/useFormatTotal';
import { getNounForm } from '@/utils/formatCount';
import { formatMonthAndDay } from '@/utils/formatDate';
import type { ThisWeekHero } from '../hero';
import { HeroCard } from './HeroCard';
import { OrderRow } from './OrderRow';
import { StatisticTiles } from './StatisticTiles';

export function ThisWeekCard({ hero: { week, count, averageImpact, topOrders } }: { hero: ThisWeekHero }) {
  const formatTotal = useFormatTotal();
  const impact =
    averageImpact === null
      ? { value: '–', unit: 'not yet rated' }
      : { value: averageImpact.toFixed(1), unit: 'of 5' };

  return (
    <HeroCard tag="This Week" caption={`${formatMonthAndDay(week.from)} – ${formatMonthAndDay(week.to)}`}>
      <StatisticTiles
        statistics={[
          {
            caption: 'Published',
            value: formatTotal(count),
            unit: getNounForm(count, 'order'),
            publishedRange: week,
          },
          { caption: 'Average impact', ...impact, publishedRange: week },
        ]}
      />
      <DividedList>
        {topOrders.map((order, index) => (
          <OrderRow key={order.documentNumber} order={order} rank={index + 1} />
        ))}
      </DividedList>
    </HeroCard>
  );
}
