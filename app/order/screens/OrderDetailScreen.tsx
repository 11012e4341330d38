import { useLayoutEffect } from 'react';
import { DetailPlaceholder } from '@/components/DetailPlaceholder';
import { Notice } from '@/components/Notice';
import { ScrollColumn } from '@/components/ScrollColumn';
import { useOrderDetail } from '@/hooks/useOrderDetail';
import type { ScreenProps } from '@/navigation/types';
import { formatOrderNumber } from '@/utils/orderLabels';
import { describeRelations } from '@/utils/relationLabels';
import { HeaderActions } from '../components/HeaderActions';
import { OrderDetailContent } from '../components/OrderDetailContent';

export function OrderDetailScreen({ navigation, route }: ScreenProps<'OrderDetail'>) {
  const { documentNumber, originDocumentNumber } = route.params;
  const { order, detail, request } = useOrderDetail(documentNumber);
  const originRelations = (order?.relations ?? []).filter(
    ({ fromDoc, toDoc }) => fromDoc === originDocumentNumber || toDoc === originDocumentNumber,
  );

  useLayoutEffect(() => {
    navigation.setOptions({
      title: order?.eoNumber ? formatOrderNumber(order.eoNumber) : 'Executive order',
      headerRight: order && (() => <HeaderActions order={order} />),
    });
  }, [navigation, order]);

  // An alert can replace this screen's order; the key then resets the scroll position and open sheets.
  return (
    <ScrollColumn key={documentNumber}>
      {originRelations.length > 0 && (
        <Notice
          icon="git-branch-outline"
          title="How it’s related:"
          message={describeRelations(originRelations, documentNumber)}
        />
      )}
      {order ? (
        <OrderDetailContent order={order} detail={detail} request={request} />
      ) : (
        <DetailPlaceholder request={request} />
      )}
    </ScrollColumn>
  );
}
