import { StyleSheet } from 'react-native';
import type { Order } from '@/api/types';
import { AppText } from '@/components/AppText';
import { ImpactMeter } from '@/components/ImpactMeter';
import { Touchable } from '@/components/Touchable';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { useOpenOrder } from '@/hooks/useOpenOrder';
import { describeOrder } from '@/utils/orderLabels';

interface Props {
  order: Order;
  /** Shown in place of the order's number. */
  rank?: number;
}

/** The condensed form of an order card. */
export function OrderRow({ order, rank }: Props) {
  const openOrder = useOpenOrder();
  const { isLargeText } = useLayoutMetrics();

  return (
    <Touchable
      testID="order-row"
      aria-label={describeOrder(order)}
      onPress={() => openOrder(order.documentNumber)}
      style={[styles.row, !isLargeText && styles.horizontal]}
    >
      {rank === undefined ? (
        <AppText variant="metadata" color="brand" style={styles.number}>
          {order.eoNumber ?? '—'}
        </AppText>
      ) : (
        <AppText variant="button" color="mutedText" style={styles.number}>
          {rank}
        </AppText>
      )}
      <AppText
        variant="officialRowTitle"
        numberOfLines={isLargeText ? 4 : 2}
        style={!isLargeText && styles.title}
      >
        {order.title}
      </AppText>
      <ImpactMeter score={order.summary.impactScore} size="small" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 46, paddingVertical: 9 },
  horizontal: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  number: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  title: { flex: 1 },
});
