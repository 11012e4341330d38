import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Order } from '@/api/types';
import { AiMark } from '@/components/AiMark';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ImpactMeter } from '@/components/ImpactMeter';
import { ImpactRubric } from '@/components/ImpactRubric';
import { NumberBadge } from '@/components/NumberBadge';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { StatusTag } from '@/components/StatusTag';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/metrics';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/ThemeContext';
import { formatDate } from '@/utils/formatDate';
import { OrderTitle } from './OrderTitle';
import { StatusRow } from './StatusRow';

export const OrderHeader = memo(function OrderHeader({ order }: { order: Order }) {
  const styles = useStyles(createStyles);
  const [isRubricOpen, setIsRubricOpen] = useState(false);
  const { impactScore, impactRationale } = order.summary;

  return (
    <Card style={styles.card}>
      <Row canWrap>
        <NumberBadge eoNumber={order.eoNumber} />
        <AppText selectable variant="metadata" color="mutedText" style={styles.citation}>
          {order.citation}
        </AppText>
        <StatusTag status={order.legalStatus} />
      </Row>
      <OrderTitle title={order.title} />
      <View style={styles.byline}>
        {order.president !== null && <AppText variant="smallLabel">President {order.president}</AppText>}
        <AppText variant="caption" color="mutedText">
          {order.signingDate !== null && `Signed ${formatDate(order.signingDate)} · `}
          Published {formatDate(order.publicationDate)}
        </AppText>
      </View>
      <Touchable
        accessibilityHint="Explains impact scores"
        onPress={() => setIsRubricOpen(true)}
        style={styles.impact}
      >
        <Row isSpaceBetween>
          <ImpactMeter score={impactScore} size="large" />
          <Icon name="help-circle-outline" />
        </Row>
        {impactRationale !== null && (
          <AppText variant="bodySmall">
            <AiMark />
            {impactRationale}
          </AppText>
        )}
      </Touchable>
      <StatusRow order={order} />
      {isRubricOpen && (
        <Sheet title="What the score means" onClose={() => setIsRubricOpen(false)}>
          <ImpactRubric currentScore={impactScore} />
        </Sheet>
      )}
    </Card>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { gap: 10, paddingBottom: 10 },
    citation: { flexGrow: 1 },
    byline: { gap: 1 },
    impact: {
      justifyContent: 'center',
      gap: 4,
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: 12,
      paddingVertical: 10,
      borderRadius: RADIUS.control,
      backgroundColor: colors.fill,
    },
  });
