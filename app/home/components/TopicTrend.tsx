import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { formatCount } from '@/utils/formatCount';
import type { Trend } from '../computeHome';
import { TopicTreemap } from './TopicTreemap';

export function TopicTrend({ trend }: { trend: Trend }) {
  return (
    <Section title="Topic Trend" caption="Last 30 days">
      {trend.topicCounts.length > 0 ? (
        <TopicTreemap trend={trend} />
      ) : (
        <ListCard>
          {trend.orderCount === 0 ? (
            <ListRow
              icon="grid-outline"
              title="No orders in the last 30 days"
              description="Topics appear here with the next order."
            />
          ) : (
            <ListRow
              icon="hourglass-outline"
              title={`${formatCount(trend.orderCount, 'order')}, no topics yet`}
              description="Topics appear once the summaries are ready."
            />
          )}
        </ListCard>
      )}
    </Section>
  );
}
