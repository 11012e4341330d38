import { useMemo } from 'react';
import { View } from 'react-native';
import { PartialArchiveNotice } from '@/components/PartialArchiveNotice';
import { useAppStore } from '@/store/AppContext';
import { getYear, MINUTE_MS } from '@/utils/dates';
import { computeHome } from '../computeHome';
import { ActivityPulse } from './ActivityPulse';
import { BreakingCard } from './BreakingCard';
import { ComingUp } from './ComingUp';
import { PerspectiveCard } from './PerspectiveCard';
import { RecentOrderList } from './RecentOrderList';
import { ThisWeekCard } from './ThisWeekCard';
import { TopicTrend } from './TopicTrend';
import { WelcomeCard } from './WelcomeCard';

/** Days in every time zone, and Breaking windows, end on a quarter hour. */
const RECOMPUTE_INTERVAL_MS = 15 * MINUTE_MS;

export function HomeContent() {
  const { orders, topics } = useAppStore('orders', (state) => state);
  const today = useAppStore('environment', (state) => state.today);
  const now = useAppStore('environment', (state) => state.now - (state.now % RECOMPUTE_INTERVAL_MS));
  const { hero, pulse, trend, recentOrders, upcomingDates } = useMemo(
    () => computeHome(orders, topics, now),
    [now, orders, topics],
  );

  return (
    <>
      <View testID="hero">
        {hero.mode === 'breaking' && <BreakingCard hero={hero} />}
        {hero.mode === 'thisWeek' && <ThisWeekCard hero={hero} />}
        {hero.mode === 'perspective' && <PerspectiveCard hero={hero} />}
      </View>
      <PartialArchiveNotice />
      <WelcomeCard />
      <ActivityPulse pulse={pulse} year={getYear(today)} />
      <TopicTrend trend={trend} />
      <RecentOrderList recentOrders={recentOrders} />
      <ComingUp upcomingDates={upcomingDates} today={today} />
    </>
  );
}
