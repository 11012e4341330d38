import { ArchivePlaceholder } from '@/components/ArchivePlaceholder';
import { ScreenTitle } from '@/components/ScreenTitle';
import { ScrollColumn } from '@/components/ScrollColumn';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useAppStore } from '@/store/AppContext';
import { formatWeekdayAndDate } from '@/utils/formatDate';
import { HomeContent } from '../components/HomeContent';

export function HomeScreen() {
  const refreshControl = useRefreshControl();
  const today = useAppStore('environment', (state) => state.today);
  const hasOrders = useAppStore('orders', (state) => state.orders.length > 0);

  return (
    <ScrollColumn testID="refreshable-list" refreshControl={refreshControl}>
      <ScreenTitle variant="wordmark" title="Hereby" caption={formatWeekdayAndDate(today)} />
      {hasOrders ? <HomeContent /> : <ArchivePlaceholder />}
    </ScrollColumn>
  );
}
