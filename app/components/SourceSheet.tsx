import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { OrderDetail, SourceSpan } from '@/api/types';
import type { DetailRequest } from '@/hooks/useOrderDetail';
import type { AppNavigation } from '@/navigation/types';
import { buildExcerpts } from '@/utils/sourceSpans';
import { AiMark } from './AiMark';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { DetailPlaceholder } from './DetailPlaceholder';
import { HighlightedText } from './HighlightedText';
import { Sheet } from './Sheet';

/** What the app says about an order. */
export interface Statement {
  text: string;
  isAiWritten: boolean;
}

/** Spans together with the detail that they point into. */
export interface Citation {
  detail: OrderDetail;
  sourceSpans: SourceSpan[];
}

interface Props {
  statement: Statement;
  /** The citation, or the request that has not produced it yet. */
  source: Citation | DetailRequest;
  /** How the excerpts' headings refer to the cited order. */
  sourceName?: string;
  onClose(): void;
}

export function SourceSheet({ statement, source, sourceName = 'The order', onClose }: Props) {
  const navigation = useNavigation<AppNavigation>();

  function openFullText({ detail: { documentNumber, updatedAt }, sourceSpans }: Citation) {
    onClose();
    navigation.navigate('FullText', { documentNumber, citation: { sourceSpans, updatedAt } });
  }

  return (
    <Sheet title="Check the source" onClose={onClose}>
      <View style={styles.group}>
        <AppText variant="overline" color="mutedText">
          {statement.isAiWritten ? 'The summary says' : 'Hereby says'}
        </AppText>
        <AppText>
          {statement.isAiWritten && <AiMark />}
          {statement.text}
        </AppText>
      </View>
      {'detail' in source ? (
        <>
          {buildExcerpts(source.detail.paragraphs, source.sourceSpans).map((excerpt) => (
            <View key={excerpt.paragraphIndex} style={styles.group}>
              <AppText variant="overline" color="mutedText">
                {sourceName} says
                {excerpt.sectionLabel !== null && (
                  <AppText variant="overline" color="mutedText" style={styles.sectionLabel}>
                    {` · SECTION ${excerpt.sectionLabel}`}
                  </AppText>
                )}
              </AppText>
              <Card edgeColor="brand">
                <AppText variant="officialBody">
                  <HighlightedText text={excerpt.text} ranges={excerpt.ranges} />
                </AppText>
              </Card>
            </View>
          ))}
          <Button variant="secondary" label="Show in full text" onPress={() => openFullText(source)} />
        </>
      ) : (
        <DetailPlaceholder request={source} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: 7, marginBottom: 2 },
  // "3(a)" and "3(A)" are different subsections.
  sectionLabel: { textTransform: 'none' },
});
