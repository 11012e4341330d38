import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { AppText } from '@/components/AppText';
import { getTopicIcon, Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { useOpenBrowse } from '@/hooks/useOpenBrowse';
import { RADIUS } from '@/theme/metrics';
import type { ColorName } from '@/theme/theme';
import { useTheme } from '@/theme/ThemeContext';
import { formatCount } from '@/utils/formatCount';
import type { Trend } from '../computeHome';
import { layOutTreemap } from '../treemapLayout';
import { TILE_PADDING } from '../treemapRows';

export function TopicTreemap({ trend: { topicCounts, range } }: { trend: Trend }) {
  const { colors } = useTheme();
  const { contentWidth, fontScale } = useLayoutMetrics();
  const openBrowse = useOpenBrowse();
  const layout = layOutTreemap(topicCounts, { width: contentWidth, fontScale });
  const [maxCount = 0, runnerUpCount = 0] = topicCounts.map(({ count }) => count);

  function getTileColors(count: number): { fill: ColorName; content: ColorName } {
    if (count > runnerUpCount) return { fill: 'brand', content: 'onBrand' };
    return { fill: count > maxCount / 2 ? 'highlight' : 'brandTint', content: 'text' };
  }

  return (
    <View>
      <Svg width={contentWidth} height={layout.height}>
        {layout.tiles.map(({ topic, count, ...frame }) => (
          <Rect key={topic.id} {...frame} rx={RADIUS.badge} fill={colors[getTileColors(count).fill]} />
        ))}
      </Svg>
      {layout.tiles.map(({ topic, count, x, y, width, height }) => {
        const { content } = getTileColors(count);
        return (
          <Touchable
            key={topic.id}
            isOverlay
            aria-label={`${topic.label}, ${formatCount(count, 'order')} in the last 30 days`}
            onPress={() => openBrowse({ topicIds: [topic.id], publishedRange: range })}
            style={[styles.tile, { left: x, top: y, width, height }]}
          >
            <Row isSpaceBetween gap={0}>
              <Icon name={getTopicIcon(topic)} size={20} color={content} />
              <AppText variant="heading" color={content}>
                {count}
              </AppText>
            </Row>
            <AppText variant="smallLabel" color={content} numberOfLines={1} adjustsFontSizeToFit>
              {topic.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    justifyContent: 'space-between',
    padding: TILE_PADDING,
    borderRadius: RADIUS.badge,
  },
});
