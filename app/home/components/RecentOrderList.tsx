import { StyleSheet, View } from 'react-native';
import { ExpandableList } from '@/components/ExpandableList';
import { ListCard } from '@/components/ListCard';
import { OrderCard } from '@/components/OrderCard';
import { Section } from '@/components/Section';
import { CARD_GAP } from '@/theme/metrics';
import type { RecentOrders } from '../recentOrders';
import { OrderRow } from './OrderRow';

export function RecentOrderList({
  recentOrders: { scope, orders, isCondensed },
}: {
  recentOrders: RecentOrders;
}) {
  return (
    <Section
      title={scope === 'thisWeek' ? 'Recent orders' : 'Latest orders'}
      caption={scope === 'thisWeek' ? 'Published this week' : undefined}
    >
      <View testID="recent-orders" style={styles.list}>
        <ExpandableList
          items={orders}
          previewCount={12}
          renderItems={(items) =>
            isCondensed ? (
              <ListCard edgeColor="brand">
                {items.map((order) => (
                  <OrderRow key={order.documentNumber} order={order} />
                ))}
              </ListCard>
            ) : (
              items.map((order) => <OrderCard key={order.documentNumber} order={order} />)
            )
          }
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ list: { gap: CARD_GAP } });
