import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Paragraph } from '@/api/types';
import { AppText } from '@/components/AppText';
import { DetailPlaceholder } from '@/components/DetailPlaceholder';
import { OrderCardHeader } from '@/components/OrderCardHeader';
import { RecycledList } from '@/components/RecycledList';
import { ScrollColumn } from '@/components/ScrollColumn';
import { useOrderDetail } from '@/hooks/useOrderDetail';
import type { ScreenProps } from '@/navigation/types';
import { COLUMN_STYLE } from '@/theme/metrics';
import { selectParagraphSpans } from '@/utils/sourceSpans';
import { OfficialLinks } from '../components/OfficialLinks';
import { OrderParagraph } from '../components/OrderParagraph';
import { OrderTitle } from '../components/OrderTitle';
import { TextNotices } from '../components/TextNotices';

/** Height of the text that stays visible above the cited sentence. */
const CONTEXT_HEIGHT = 110;

export function FullTextScreen({ route }: ScreenProps<'FullText'>) {
  const { documentNumber, citation } = route.params;
  const { detail, request } = useOrderDetail(documentNumber);
  const listRef = useRef<FlashListRef<Paragraph>>(null);

  if (!detail) {
    return (
      <ScrollColumn>
        <DetailPlaceholder request={request} />
      </ScrollColumn>
    );
  }

  const sourceSpans = citation?.updatedAt === detail.updatedAt ? citation.sourceSpans : [];
  const [firstSpan] = sourceSpans;

  // A paragraph can be taller than the screen, so the sentence's position is estimated from its offset.
  const scrollToCitedSentence = async () => {
    if (!firstSpan) return;
    const { paragraphIndex: index, startOffset } = firstSpan;
    // The first scroll has the paragraph measured.
    await listRef.current?.scrollToIndex({ index });
    const paragraphHeight = listRef.current?.getLayout(index)?.height ?? 0;
    const sentenceTop = (paragraphHeight * startOffset) / (detail.paragraphs[index]?.text.length ?? 1);
    await listRef.current?.scrollToIndex({ index, viewOffset: sentenceTop - CONTEXT_HEIGHT });
  };

  return (
    <RecycledList
      listRef={listRef}
      // On Android a tap focuses selectable text, which would scroll the list.
      scrollsChildToFocus={false}
      data={detail.paragraphs}
      onLoad={scrollToCitedSentence}
      renderItem={({ item, index }) => (
        <OrderParagraph paragraph={item} ranges={selectParagraphSpans(sourceSpans, index)} />
      )}
      ListHeaderComponent={
        <View style={styles.block}>
          <OrderCardHeader order={detail} />
          <OrderTitle title={detail.title} />
          <TextNotices detail={detail} />
        </View>
      }
      ListFooterComponent={
        <View style={styles.block}>
          <AppText variant="caption" color="mutedText">
            Text from the Federal Register, laid out for your screen. The official document is the authority.
          </AppText>
          <OfficialLinks order={detail} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  block: { ...COLUMN_STYLE, gap: 12, paddingVertical: 10 },
});
