import { memo } from 'react';
import type { Order } from '@/api/types';
import { useOpenOrder } from '@/hooks/useOpenOrder';
import { useAppStore } from '@/store/AppContext';
import { describeOrder, MISSING_SUMMARY_LABEL } from '@/utils/orderLabels';
import { selectByIds } from '@/utils/selectByIds';
import type { TextRange } from '@/utils/sourceSpans';
import { AiMark } from './AiMark';
import { AppText } from './AppText';
import { Card } from './Card';
import { HighlightedText } from './HighlightedText';
import { getTopicIcon, Icon } from './Icon';
import { ImpactMeter } from './ImpactMeter';
import { OrderCardHeader } from './OrderCardHeader';
import { Row } from './Row';
import { Touchable } from './Touchable';

export interface CardHighlights {
  titleRanges: TextRange[];
  /** Shown in place of the summary's first sentence. */
  excerpt: string | null;
  excerptRanges: TextRange[];
}

interface Props {
  order: Order;
  highlights?: CardHighlights;
}

export const OrderCard = memo(function OrderCard({ order, highlights }: Props) {
  const openOrder = useOpenOrder();
  const allTopics = useAppStore('orders', (state) => state.topics);
  const topics = selectByIds(allTopics, order.summary.topics);
  const excerpt = highlights?.excerpt ?? order.summary.firstSentence;

  return (
    <Touchable
      testID="order-card"
      aria-label={[describeOrder(order), ...topics.map((topic) => topic.label)].join(' ')}
      onPress={() => openOrder(order.documentNumber)}
    >
      <Card edgeColor="brand">
        <OrderCardHeader order={order} />
        <AppText variant="officialTitle" numberOfLines={3}>
          <HighlightedText text={order.title} ranges={highlights?.titleRanges ?? []} />
        </AppText>
        <AppText variant="bodySmall" color="mutedText" numberOfLines={3}>
          {excerpt === null ? (
            MISSING_SUMMARY_LABEL
          ) : (
            <>
              <AiMark />
              <HighlightedText text={excerpt} ranges={highlights?.excerptRanges ?? []} />
            </>
          )}
        </AppText>
        <Row isSpaceBetween>
          <ImpactMeter score={order.summary.impactScore} />
          <Row>
            {topics.map((topic, index) => (
              <Icon key={index} name={getTopicIcon(topic)} />
            ))}
          </Row>
        </Row>
      </Card>
    </Touchable>
  );
});
