import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Order } from '@/api/types';
import { formatCardDate } from '@/utils/orderLabels';
import { AppText } from './AppText';
import { NumberBadge } from './NumberBadge';
import { Row } from './Row';
import { StatusTag } from './StatusTag';

export const OrderCardHeader = memo(function OrderCardHeader({ order }: { order: Order }) {
  return (
    <Row canWrap gap={7}>
      <NumberBadge eoNumber={order.eoNumber} />
      <AppText variant="metadata" color="mutedText" style={styles.date}>
        {formatCardDate(order)}
      </AppText>
      <StatusTag status={order.legalStatus} />
    </Row>
  );
});

const styles = StyleSheet.create({ date: { flexGrow: 1 } });
