import { StyleSheet, View } from 'react-native';
import type { Topic } from '@/api/types';
import { AppText } from '@/components/AppText';
import { getTopicIcon, Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { useFormatTotal } from '@/hooks/useFormatTotal';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { useOpenBrowse } from '@/hooks/useOpenBrowse';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';
import type { PerspectiveHero, YearPeriod } from '../hero';
import { YearLegend } from './YearLegend';

/** The rest of a bar's row holds its count. */
const MAX_BAR_PERCENT = 78;

export function TopicComparison({ hero: { current, topicPeriods, topics } }: { hero: PerspectiveHero }) {
  const { colors } = useTheme();
  const { isLargeText } = useLayoutMetrics();
  const formatTotal = useFormatTotal();
  const openBrowse = useOpenBrowse();
  const maxCount = Math.max(
    ...topics.flatMap((topic) => topicPeriods.map((period) => getCount(period, topic))),
  );

  function openTopic(topic: Topic) {
    const period = topicPeriods.find((candidate) => getCount(candidate, topic) > 0) ?? current;
    openBrowse({ topicIds: [topic.id], publishedRange: period.range });
  }

  const describeCounts = (topic: Topic) =>
    topicPeriods.map((period) => `${formatTotal(getCount(period, topic))} in ${period.year}`).join(', ');

  const renderBar = (period: YearPeriod, count: number) => (
    <Row key={period.year} gap={6}>
      <View
        style={[
          styles.bar,
          { width: `${(count / maxCount) * MAX_BAR_PERCENT}%` },
          { backgroundColor: period === current ? colors.brand : colors.mutedMark },
        ]}
      />
      <AppText variant="metadata" color="mutedText">
        {formatTotal(count)}
      </AppText>
    </Row>
  );

  return (
    <View>
      <Row isSpaceBetween canWrap style={styles.header}>
        <AppText variant="overline" color="mutedText">
          Busiest topics
        </AppText>
        <Row gap={10}>
          {topicPeriods.map((period) => (
            <YearLegend
              key={period.year}
              label={topicPeriods.length === 1 ? `All of ${period.year}` : String(period.year)}
              isCurrentYear={period === current}
            />
          ))}
        </Row>
      </Row>
      {topics.map((topic) => (
        <Touchable
          key={topic.id}
          aria-label={`${topic.label}: ${describeCounts(topic)}`}
          onPress={() => openTopic(topic)}
          style={[styles.topic, !isLargeText && styles.horizontal]}
        >
          <Row style={!isLargeText && styles.name}>
            <Icon name={getTopicIcon(topic)} color="text" />
            <AppText variant="label">{topic.label}</AppText>
          </Row>
          <View style={!isLargeText && styles.bars}>
            {topicPeriods.map((period) => renderBar(period, getCount(period, topic)))}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

function getCount({ topicCounts }: YearPeriod, { id }: Topic): number {
  return topicCounts.find(({ topic }) => topic.id === id)?.count ?? 0;
}

const styles = StyleSheet.create({
  header: { paddingVertical: 4 },
  topic: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 6 },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  name: { width: '47%', maxWidth: 170 },
  bars: { flex: 1 },
  bar: { height: 7, minWidth: 2, borderRadius: 4 },
});
