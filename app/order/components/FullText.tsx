import { memo, useDeferredValue, useRef } from 'react';
import { type LayoutRectangle, ScrollView, StyleSheet, View } from 'react-native';
import type { OrderDetail, SourceSpan } from '@/api/types';
import { AppText } from '@/components/AppText';
import { OrderCardHeader } from '@/components/OrderCardHeader';
import { COLUMN_STYLE } from '@/theme/metrics';
import { selectParagraphSpans } from '@/utils/sourceSpans';
import { OfficialLinks } from './OfficialLinks';
import { OrderParagraph } from './OrderParagraph';
import { OrderTitle } from './OrderTitle';
import { TextNotices } from './TextNotices';

interface Props {
  detail: OrderDetail;
  sourceSpans?: SourceSpan[];
}

/** Height of the text that stays visible above the cited sentence. */
const CONTEXT_HEIGHT = 110;
/** The first render ends this many paragraphs after the cited one; the rest follows in the background. */
const INITIAL_PARAGRAPH_COUNT = 15;

/** Not a recycled list: scrolling to a sentence needs the exact height of every paragraph above it. */
export const FullText = memo(function FullText({ detail, sourceSpans = [] }: Props) {
  const { paragraphs } = detail;
  const [firstSpan] = sourceSpans;
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const renderedCount = useDeferredValue(
    paragraphs.length,
    (firstSpan?.paragraphIndex ?? 0) + INITIAL_PARAGRAPH_COUNT,
  );

  /** A paragraph can be taller than the screen; `fraction` is the sentence's position in it. */
  function scrollToSentence({ y, height }: LayoutRectangle, fraction: number) {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollViewRef.current?.scrollTo({ y: y + height * fraction - CONTEXT_HEIGHT, animated: false });
  }

  return (
    // On Android a tap focuses selectable text, which by default scrolls to it.
    <ScrollView ref={scrollViewRef} scrollsChildToFocus={false} contentContainerStyle={COLUMN_STYLE}>
      <View style={styles.header}>
        <OrderCardHeader order={detail} />
        <OrderTitle title={detail.title} />
        <TextNotices detail={detail} />
      </View>
      {paragraphs.slice(0, renderedCount).map((paragraph, index) => (
        <View
          key={index}
          onLayout={
            index === firstSpan?.paragraphIndex
              ? ({ nativeEvent }) =>
                  scrollToSentence(nativeEvent.layout, firstSpan.startOffset / paragraph.text.length)
              : undefined
          }
        >
          <OrderParagraph paragraph={paragraph} ranges={selectParagraphSpans(sourceSpans, index)} />
        </View>
      ))}
      <View style={styles.footer}>
        <AppText variant="caption" color="mutedText">
          Text from the Federal Register, laid out for your screen. The official document is the authority.
        </AppText>
        <OfficialLinks order={detail} />
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  header: { gap: 12, paddingVertical: 10 },
  footer: { gap: 12, paddingTop: 16, paddingBottom: 28 },
});
