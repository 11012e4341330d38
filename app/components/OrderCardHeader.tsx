import { StyleSheet } from 'react-native';
import type { Order } from '@/api/types';
import { formatCardDate, STATUS_LABELS } from '@/utils/orderLabels';
import { AppText } from './AppText';
import { NumberBadge } from './NumberBadge';
import { Row } from './Row';
import { Tag } from './Tag';

export function OrderCardHeader({ order }: { order: Order }) {
  return (
    <Row canWrap gap={7}>
      <NumberBadge eoNumber={order.eoNumber} />
      <AppText variant="metadata" color="mutedText" style={styles.date}>
        {formatCardDate(order)}
      </AppText>
      {order.legalStatus !== 'none_recorded' && <Tag label={STATUS_LABELS[order.legalStatus]} />}
    </Row>
  );
}

const styles = StyleSheet.create({ date: { flexGrow: 1 } });
