import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_ROW_STYLE, RecycledList } from '@/components/RecycledList';
import { Section } from '@/components/Section';
import { COLUMN_STYLE } from '@/theme/metrics';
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
    <RecycledList
      data={rows}
      keyExtractor={({ group, related }) => `${group.tag} ${related.key}`}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      renderItem={({ item: { group, related, startsGroup } }) => {
        const card = <RelatedOrderCard related={related} documentNumber={documentNumber} />;
        return (
          <View style={CARD_ROW_STYLE}>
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
  header: { ...COLUMN_STYLE, gap: 6, paddingVertical: 8 },
});
