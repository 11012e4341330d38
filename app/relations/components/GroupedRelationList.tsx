import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Section } from '@/components/Section';
import { CARD_GAP, COLUMN_STYLE } from '@/theme/metrics';
import { formatCount } from '@/utils/formatCount';
import { groupByRelationTag, type RelatedOrder } from '../relatedOrders';
import { RelatedOrderCard } from './RelatedOrderCard';

interface Props {
  documentNumber: string;
  relatedOrders: RelatedOrder[];
  header: ReactNode;
}

export function GroupedRelationList({ documentNumber, relatedOrders, header }: Props) {
  const rows = groupByRelationTag([...relatedOrders].reverse(), documentNumber).flatMap((group) =>
    group.members.map((related, index) => ({ group, related, startsGroup: index === 0 })),
  );

  return (
    <FlashList
      data={rows}
      keyExtractor={({ group, related }) => `${group.tag} ${related.key}`}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      renderItem={({ item: { group, related, startsGroup } }) => {
        const card = <RelatedOrderCard related={related} documentNumber={documentNumber} />;
        return (
          <View style={styles.row}>
            {startsGroup ? (
              <Section title={group.tag} caption={formatCount(group.members.length, 'order')}>
                {card}
              </Section>
            ) : (
              card
            )}
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 18 },
  header: { ...COLUMN_STYLE, gap: 6, paddingVertical: 8 },
  row: { ...COLUMN_STYLE, paddingBottom: CARD_GAP },
});
