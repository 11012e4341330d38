import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DetailPlaceholder } from '@/components/DetailPlaceholder';
import { EmptyState } from '@/components/EmptyState';
import { ScrollColumn } from '@/components/ScrollColumn';
import { useOrderDetail } from '@/hooks/useOrderDetail';
import type { ScreenProps } from '@/navigation/types';
import { useAppStore } from '@/store/AppContext';
import { formatCount } from '@/utils/formatCount';
import { GroupedRelationList } from '../components/GroupedRelationList';
import { RelatedOrderSections } from '../components/RelatedOrderSections';
import { RelationGraph } from '../components/RelationGraph';
import { MAX_NODE_COUNT } from '../graphLayout';
import { listRelatedOrders } from '../relatedOrders';

export function RelationsScreen({ navigation, route }: ScreenProps<'Relations'>) {
  const { order, request } = useOrderDetail(route.params.documentNumber);
  const ordersByDocumentNumber = useAppStore('orders', (state) => state.ordersByDocumentNumber);

  if (!order) {
    return (
      <ScrollColumn>
        <DetailPlaceholder request={request} />
      </ScrollColumn>
    );
  }

  const relatedOrders = listRelatedOrders(order, ordersByDocumentNumber);
  const title = (
    <AppText role="heading" variant="officialTitle" numberOfLines={3}>
      {order.title}
    </AppText>
  );

  if (relatedOrders.length + 1 > MAX_NODE_COUNT) {
    const header = (
      <>
        {title}
        <AppText variant="caption" color="mutedText">
          {formatCount(relatedOrders.length, 'related order')} are too many for a map, so here is the full
          list.
        </AppText>
      </>
    );
    return (
      <GroupedRelationList
        documentNumber={order.documentNumber}
        relatedOrders={relatedOrders}
        header={header}
      />
    );
  }

  return (
    <ScrollColumn>
      {title}
      {relatedOrders.length === 0 ? (
        <EmptyState
          icon="git-network-outline"
          title="No related orders"
          message="We found no order that this one changes, or that changes it. Save it to see if that happens."
        >
          <Button variant="secondary" label="Back to the order" onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <>
          <RelationGraph order={order} relatedOrders={relatedOrders} />
          <AppText variant="caption" color="mutedText">
            An arrow points at the order that was changed. Tap an order to open it.
          </AppText>
          <RelatedOrderSections order={order} />
        </>
      )}
    </ScrollColumn>
  );
}
