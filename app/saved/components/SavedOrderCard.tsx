import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ImpactMeter } from '@/components/ImpactMeter';
import { Notice } from '@/components/Notice';
import { NumberBadge } from '@/components/NumberBadge';
import { OrderCardHeader } from '@/components/OrderCardHeader';
import { Row } from '@/components/Row';
import { TextButton } from '@/components/TextButton';
import { Touchable } from '@/components/Touchable';
import { useOpenOrder } from '@/hooks/useOpenOrder';
import { useOrderDetail } from '@/hooks/useOrderDetail';
import type { AppNavigation } from '@/navigation/types';
import type { SavedOrder } from '@/store/savedOrdersFormat';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/metrics';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/ThemeContext';
import { listChangesExcept } from '@/utils/orderChanges';
import { formatOrderReference } from '@/utils/orderLabels';
import { describeRelations } from '@/utils/relationLabels';

interface Props {
  savedOrder: SavedOrder;
  onDelete(): void;
}

export function SavedOrderCard({ savedOrder, onDelete }: Props) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation<AppNavigation>();
  const openOrder = useOpenOrder();
  const { documentNumber, eoNumber, draft } = savedOrder;
  const note = draft ? `Draft: ${draft}` : savedOrder.note;
  const { order } = useOrderDetail(documentNumber);
  const changes = order ? listChangesExcept(order, savedOrder.initialChangeIds) : [];

  return (
    <Card edgeColor="brand" style={styles.card}>
      <Touchable onPress={() => openOrder(documentNumber)} style={styles.summary}>
        {order ? (
          <OrderCardHeader order={order} />
        ) : (
          <Row>
            <NumberBadge eoNumber={eoNumber} />
          </Row>
        )}
        <AppText variant="officialTitle" numberOfLines={3}>
          {order?.title ?? savedOrder.title}
        </AppText>
        {changes.length > 0 && (
          <Notice
            tone="accent"
            icon="git-branch-outline"
            title="Changed since you saved it."
            message={describeRelations(changes, documentNumber)}
          />
        )}
      </Touchable>
      <Touchable
        aria-label={note ? `Edit note: ${note}` : 'Add a note'}
        onPress={() => navigation.navigate('NoteEditor', { documentNumber })}
        style={styles.note}
      >
        <Icon name="create-outline" />
        <AppText variant="bodySmall" color={note ? 'text' : 'mutedText'} numberOfLines={6}>
          {note || 'Add a note'}
        </AppText>
      </Touchable>
      <Row isSpaceBetween canWrap>
        {order && <ImpactMeter score={order.summary.impactScore} />}
        <TextButton
          icon="trash-outline"
          label="Delete"
          accessibilityLabel={`Delete ${formatOrderReference(eoNumber)}`}
          onPress={onDelete}
        />
      </Row>
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { gap: 0, paddingBottom: 0 },
    summary: { gap: 8, paddingBottom: 10 },
    note: {
      flexDirection: 'row',
      gap: 10,
      minHeight: MIN_TOUCH_SIZE,
      padding: 12,
      borderRadius: RADIUS.control,
      backgroundColor: colors.fill,
    },
  });
