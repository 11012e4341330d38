import { memo } from 'react';
import { useNavigation } from '@react-navigation/native';
import type { Order } from '@/api/types';
import { ExpandableList } from '@/components/ExpandableList';
import { Section } from '@/components/Section';
import { TextButton } from '@/components/TextButton';
import { AppText } from '@/components/AppText';
import type { AppNavigation } from '@/navigation/types';
import { useAppStore } from '@/store/AppContext';
import { listRelatedOrders, type RelatedOrder } from '../relatedOrders';
import { RelatedOrderCard } from './RelatedOrderCard';
import { TimelineEntry } from './TimelineEntry';

interface Props {
  order: Order;
  hasMapLink?: boolean;
}

export const RelatedOrderSections = memo(function RelatedOrderSections({ order, hasMapLink }: Props) {
  const navigation = useNavigation<AppNavigation>();
  const ordersByDocumentNumber = useAppStore('orders', (state) => state.ordersByDocumentNumber);
  const { documentNumber } = order;
  const relatedOrders = listRelatedOrders(order, ordersByDocumentNumber);
  const laterOrders = relatedOrders.filter((related) => related.direction === 'incoming');
  const otherOrders = [
    ...relatedOrders.filter((related) => related.direction === 'outgoing').reverse(),
    ...relatedOrders.filter((related) => related.direction === 'similar').reverse(),
  ];

  const mapLink = hasMapLink ? (
    <TextButton
      icon="git-network-outline"
      label="View map"
      onPress={() => navigation.navigate('Relations', { documentNumber })}
    />
  ) : undefined;

  const renderCards = (items: RelatedOrder[]) =>
    items.map((related) => (
      <RelatedOrderCard key={related.key} related={related} documentNumber={documentNumber} />
    ));

  const renderTimeline = (items: RelatedOrder[]) =>
    renderCards(items).map((card, index) => (
      <TimelineEntry key={card.key} isLast={index === items.length - 1}>
        {card}
      </TimelineEntry>
    ));

  if (relatedOrders.length === 0) {
    return (
      <Section title="Related orders" action={mapLink}>
        <AppText variant="bodySmall" color="mutedText">
          None found so far.
        </AppText>
      </Section>
    );
  }

  return (
    <>
      {laterOrders.length > 0 && (
        <Section title="What happened later" action={mapLink}>
          <ExpandableList items={laterOrders} previewCount={4} renderItems={renderTimeline} />
        </Section>
      )}
      {otherOrders.length > 0 && (
        <Section title="Related orders" action={laterOrders.length === 0 ? mapLink : undefined}>
          <ExpandableList items={otherOrders} previewCount={4} renderItems={renderCards} />
        </Section>
      )}
    </>
  );
});
