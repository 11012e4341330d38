import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { TextButton } from '@/components/TextButton';
import { useFormatTotal } from '@/hooks/useFormatTotal';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { useOpenBrowse } from '@/hooks/useOpenBrowse';
import { CARD_BORDER_WIDTH, CARD_PADDING, MIN_TOUCH_SIZE } from '@/theme/metrics';
import { formatCount, getNounForm } from '@/utils/formatCount';
import { formatDateRange } from '@/utils/formatDate';
import { layOutPulse } from '../pulseLayout';
import { getTotal, type Pulse, type WeekStat } from '../weekStats';
import { PulseChart } from './PulseChart';
import { YearLegend } from './YearLegend';

interface Props {
  pulse: Pulse;
  year: number;
}

export function ActivityPulse({ pulse, year }: Props) {
  const formatTotal = useFormatTotal();
  const openBrowse = useOpenBrowse();
  const width = useLayoutMetrics().contentWidth - 2 * (CARD_PADDING + CARD_BORDER_WIDTH);
  const layout = useMemo(() => layOutPulse(pulse, width), [pulse, width]);
  const [selectedWeekStart, setSelectedWeekStart] = useState<string>();

  const selectedPoint = layout.points.find((point) => point.week.range.from === selectedWeekStart);
  const selectedWeek = selectedPoint?.week;
  const total = getTotal(pulse.currentWeeks);
  const hasPriorYear = pulse.priorWeeks.length > 0;
  const openWeek = (week: WeekStat) => openBrowse({ publishedRange: week.range });

  return (
    <Section title="Activity Pulse" caption={hasPriorYear ? `${year - 1} and ${year}` : year}>
      <Card style={styles.card}>
        <Row isSpaceBetween canWrap gap={0}>
          <View style={styles.total}>
            <AppText variant="statistic" color={hasPriorYear ? 'brand' : 'text'}>
              {formatTotal(total)}
            </AppText>
            <AppText variant="bodySmall" color="mutedText">
              {getNounForm(total, 'order')} published this year
            </AppText>
          </View>
          {hasPriorYear && <YearLegend label={`${formatTotal(getTotal(pulse.priorWeeks))} in ${year - 1}`} />}
        </Row>
        <PulseChart
          layout={layout}
          selectedPoint={selectedPoint}
          onSelectWeek={(week) => setSelectedWeekStart(week.range.from)}
          onOpenWeek={openWeek}
        />
        <Row isSpaceBetween canWrap gap={0} style={styles.footer}>
          {selectedWeek ? (
            <>
              <AppText variant="caption" color="mutedText">
                <AppText variant="smallLabel">{formatDateRange(selectedWeek.range)}</AppText>
                {`\n${formatCount(selectedWeek.count, 'order')} · running total ${formatTotal(selectedWeek.runningTotal)}`}
              </AppText>
              {selectedWeek.count > 0 && (
                <TextButton label="See orders" onPress={() => openWeek(selectedWeek)} />
              )}
            </>
          ) : (
            <AppText variant="caption" color="mutedText">
              Larger dot: higher impact. Tap a week, or drag.
            </AppText>
          )}
        </Row>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingTop: 10, paddingBottom: 4 },
  total: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'baseline', columnGap: 7 },
  footer: { minHeight: MIN_TOUCH_SIZE, alignContent: 'center' },
});
