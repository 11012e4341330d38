import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AiMark } from '@/components/AiMark';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ImpactMeter } from '@/components/ImpactMeter';
import { ListCard } from '@/components/ListCard';
import { NumberBadge } from '@/components/NumberBadge';
import { Row } from '@/components/Row';
import { Tag } from '@/components/Tag';
import { TextButton } from '@/components/TextButton';
import { Touchable } from '@/components/Touchable';
import { useOpenOrder } from '@/hooks/useOpenOrder';
import { useAppStore } from '@/store/AppContext';
import { getTitleVariant } from '@/theme/typography';
import { formatAge } from '@/utils/formatDate';
import { describeOrder } from '@/utils/orderLabels';
import type { BreakingHero } from '../hero';
import { OrderRow } from './OrderRow';

export function BreakingCard({ hero: { leadOrder, otherOrders } }: { hero: BreakingHero }) {
  const openOrder = useOpenOrder();
  const now = useAppStore('environment', (state) => state.now);
  const [isExpanded, setIsExpanded] = useState(false);
  const age = formatAge(now - Date.parse(leadOrder.publishedAt));

  return (
    <ListCard edgeColor="accent">
      <Touchable
        aria-label={`Breaking, published ${age}. ${describeOrder(leadOrder)}`}
        onPress={() => openOrder(leadOrder.documentNumber)}
        style={styles.lead}
      >
        <Row canWrap>
          <Tag tone="accent" icon="flash" label="Breaking" />
          <AppText variant="metadata" color="mutedText" style={styles.age}>
            New · {age}
          </AppText>
          <NumberBadge eoNumber={leadOrder.eoNumber} />
        </Row>
        <AppText variant={getTitleVariant(leadOrder.title)} numberOfLines={5}>
          {leadOrder.title}
        </AppText>
        <AppText>
          <AiMark />
          {leadOrder.summary.firstSentence}
        </AppText>
        <Row isSpaceBetween canWrap>
          <ImpactMeter score={leadOrder.summary.impactScore} />
          <Row gap={4}>
            <AppText variant="label" color="brand">
              Read summary
            </AppText>
            <Icon name="arrow-forward" size={16} color="brand" />
          </Row>
        </Row>
      </Touchable>
      {isExpanded && otherOrders.map((order) => <OrderRow key={order.documentNumber} order={order} />)}
      {!isExpanded && otherOrders.length > 0 && (
        <TextButton
          icon="chevron-down"
          label={`+${otherOrders.length} more`}
          accessibilityLabel={`+${otherOrders.length} more in Breaking`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ lead: { gap: 10, paddingVertical: 12 }, age: { flexGrow: 1 } });
