import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Tag } from '@/components/Tag';
import { TextButton } from '@/components/TextButton';
import { Touchable } from '@/components/Touchable';
import { useOpenOrder } from '@/hooks/useOpenOrder';
import { formatDate } from '@/utils/formatDate';
import { formatOrderNumber } from '@/utils/orderLabels';
import { describeRelations, formatRelationTag } from '@/utils/relationLabels';
import { getActionDate, getRelatedTitle, type RelatedOrder } from '../relatedOrders';
import { RelationSourceSheet } from './RelationSourceSheet';

interface Props {
  related: RelatedOrder;
  /** The order on screen. */
  documentNumber: string;
}

export function RelatedOrderCard({ related, documentNumber }: Props) {
  const openOrder = useOpenOrder();
  const [isSourceOpen, setIsSourceOpen] = useState(false);
  const { order, eoNumber, relations } = related;
  const textRelations = relations.filter((relation) => relation.source === 'text');
  const noteRelations = relations.filter((relation) => relation.source === 'disposition_notes');
  const [textRelation] = textRelations;

  return (
    <Card edgeColor={related.documentNumber ? 'brand' : 'mutedMark'} style={styles.card}>
      <Touchable
        disabled={related.documentNumber === null}
        onPress={() => openOrder(related.key, documentNumber)}
        style={[styles.summary, !textRelation && styles.summaryWithoutAction]}
      >
        <Row canWrap gap={7}>
          {relations.map((relation) => (
            <Tag key={relation.type} label={formatRelationTag(relation, documentNumber)} />
          ))}
          <AppText variant="metadata" color="mutedText">
            {formatOrderNumber(eoNumber)}
            {order && ` · ${formatDate(getActionDate(order))}`}
          </AppText>
        </Row>
        <AppText
          variant={order ? 'officialRowTitle' : 'bodySmall'}
          color={order ? 'text' : 'mutedText'}
          numberOfLines={3}
        >
          {getRelatedTitle(related)}
        </AppText>
        {noteRelations.length > 0 && (
          <AppText variant="caption" color="mutedText">
            According to the Federal Register’s notes
            {textRelation && `: ${describeRelations(noteRelations, documentNumber)}`}
          </AppText>
        )}
      </Touchable>
      {textRelation && (
        <TextButton
          icon="reader-outline"
          label="See the wording"
          accessibilityLabel={`See the wording for ${formatOrderNumber(eoNumber)}`}
          onPress={() => setIsSourceOpen(true)}
        />
      )}
      {textRelation && isSourceOpen && (
        <RelationSourceSheet
          relation={textRelation}
          description={describeRelations(textRelations, documentNumber)}
          onClose={() => setIsSourceOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  summary: { gap: 6, paddingTop: 12 },
  summaryWithoutAction: { paddingBottom: 12 },
});
