import { AppText } from '@/components/AppText';
import { DateRow } from '@/components/DateRow';
import { ListCard } from '@/components/ListCard';
import { Section } from '@/components/Section';
import { Touchable } from '@/components/Touchable';
import { useOpenOrder } from '@/hooks/useOpenOrder';
import { countDaysBetween } from '@/utils/dates';
import { formatCount } from '@/utils/formatCount';
import { formatDate } from '@/utils/formatDate';
import { KEY_DATE_LABELS } from '@/utils/orderLabels';
import type { UpcomingDate } from '../upcomingDates';

interface Props {
  upcomingDates: UpcomingDate[];
  today: string;
}

export function ComingUp({ upcomingDates, today }: Props) {
  const openOrder = useOpenOrder();
  if (upcomingDates.length === 0) return null;

  return (
    <Section title="Coming up" caption="Dates set by orders">
      <ListCard>
        {upcomingDates.map(({ date, kind, order }) => (
          <Touchable
            key={order.documentNumber}
            aria-label={`${KEY_DATE_LABELS[kind]} ${formatDate(date)}: ${order.title}`}
            onPress={() => openOrder(order.documentNumber)}
          >
            <DateRow
              date={date}
              caption={`${KEY_DATE_LABELS[kind]} ${formatDaysAhead(countDaysBetween(today, date))}`}
            >
              <AppText variant="officialRowTitle" numberOfLines={3}>
                {order.title}
              </AppText>
            </DateRow>
          </Touchable>
        ))}
      </ListCard>
    </Section>
  );
}

function formatDaysAhead(dayCount: number): string {
  return ['today', 'tomorrow'][dayCount] ?? `in ${formatCount(dayCount, 'day')}`;
}
