import { StyleSheet, View } from 'react-native';
import Svg, { G, Line } from 'react-native-svg';
import type { Order } from '@/api/types';
import { Card } from '@/components/Card';
import { Touchable } from '@/components/Touchable';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { useOpenOrder } from '@/hooks/useOpenOrder';
import { CARD_BORDER_WIDTH, RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';
import { getYear } from '@/utils/dates';
import { describeRelations } from '@/utils/relationLabels';
import { GRAPH_WIDTH, layOutGraph, NODE_RADIUS } from '../graphLayout';
import { getActionDate, getRelatedTitle, type RelatedOrder } from '../relatedOrders';
import { GraphCircle } from './GraphCircle';
import { GraphEdge } from './GraphEdge';

interface Props {
  order: Order;
  relatedOrders: RelatedOrder[];
}

const MAX_FITTED_SCALE = 1.3;

export function RelationGraph({ order, relatedOrders }: Props) {
  const openOrder = useOpenOrder();
  const { colors } = useTheme();
  const { contentWidth } = useLayoutMetrics();
  const { nodes, top, height, trunk } = layOutGraph(relatedOrders);

  // The graph always fits the width. The cards below it repeat its content at the user's text size.
  const viewportWidth = contentWidth - 2 * CARD_BORDER_WIDTH;
  const scale = Math.min(viewportWidth / GRAPH_WIDTH, MAX_FITTED_SCALE);
  const width = GRAPH_WIDTH * scale;

  return (
    <Card style={styles.card}>
      <View testID="relation-graph">
        <View aria-hidden>
          <Svg
            width={width}
            height={height * scale}
            viewBox={`${-GRAPH_WIDTH / 2} ${top} ${GRAPH_WIDTH} ${height}`}
          >
            {trunk && <Line y1={trunk.top} y2={trunk.bottom} stroke={colors.mutedMark} strokeWidth={1.5} />}
            {nodes.map((node) => (
              <G key={node.related.key}>
                <GraphEdge node={node} />
                <GraphCircle
                  variant={node.related.documentNumber ? 'related' : 'external'}
                  center={node.center}
                  eoNumber={node.related.eoNumber}
                  caption={getNodeCaption(node.related)}
                />
              </G>
            ))}
            <GraphCircle
              variant="current"
              center={{ x: 0, y: 0 }}
              eoNumber={order.eoNumber}
              caption="This order"
            />
          </Svg>
        </View>
        {nodes.map(({ related, center }) => (
          <Touchable
            key={related.key}
            isOverlay
            aria-label={`${describeRelations(related.relations, order.documentNumber)} ${getRelatedTitle(related)}`}
            disabled={related.documentNumber === null}
            onPress={() => openOrder(related.key, order.documentNumber)}
            style={[
              styles.target,
              {
                left: (center.x - NODE_RADIUS + GRAPH_WIDTH / 2) * scale,
                top: (center.y - NODE_RADIUS - top) * scale,
                width: 2 * NODE_RADIUS * scale,
              },
            ]}
          />
        ))}
      </View>
    </Card>
  );
}

function getNodeCaption({ order, documentNumber }: RelatedOrder): string {
  if (documentNumber === null) return 'pre-1994';
  return order ? String(getYear(getActionDate(order))) : '';
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingHorizontal: 0, paddingVertical: 4 },
  target: { position: 'absolute', aspectRatio: 1, borderRadius: RADIUS.pill },
});
