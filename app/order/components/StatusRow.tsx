import { StyleSheet, View } from 'react-native';
import type { Order } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { useOpenOrder } from '@/hooks/useOpenOrder';
import { useAppStore } from '@/store/AppContext';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { describeStatus } from '../describeStatus';

export function StatusRow({ order }: { order: Order }) {
  const openOrder = useOpenOrder();
  const { statusCause } = order;
  const cause = useAppStore('orders', (state) =>
    statusCause ? state.ordersByDocumentNumber.get(statusCause.documentNumber) : undefined,
  );
  const { headline, caveat } = describeStatus(order, cause);

  const row = (
    <Row gap={10} style={styles.row}>
      <Icon name={statusCause ? 'git-branch-outline' : 'information-circle-outline'} size={20} />
      <View style={styles.text}>
        <AppText variant="label">{headline}</AppText>
        <AppText variant="caption" color="mutedText">
          {caveat}
        </AppText>
      </View>
      {statusCause && <Icon name="chevron-forward" />}
    </Row>
  );

  return statusCause ? (
    <Touchable onPress={() => openOrder(statusCause.documentNumber, order.documentNumber)}>{row}</Touchable>
  ) : (
    row
  );
}

const styles = StyleSheet.create({ row: { minHeight: MIN_TOUCH_SIZE }, text: { flex: 1 } });
