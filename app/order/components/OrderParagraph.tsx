import { StyleSheet, Text } from 'react-native';
import type { Paragraph } from '@/api/types';
import { AppText } from '@/components/AppText';
import { HighlightedText } from '@/components/HighlightedText';
import { TYPOGRAPHY } from '@/theme/typography';
import { shiftRanges, type TextRange } from '@/utils/sourceSpans';

interface Props {
  paragraph: Paragraph;
  ranges: TextRange[];
}

const SECTION_NUMBER = /^Sec(?:tion|\.) [\d-]+\./;
const INDENT_WIDTH = 16;

export function OrderParagraph({ paragraph: { text, sectionLabel }, ranges }: Props) {
  const sectionNumber = SECTION_NUMBER.exec(text)?.[0] ?? '';
  // "3(a)" is flush with the margin, and "3(a)(ii)" is one level in.
  const indentLevel = sectionNumber ? 0 : Math.max(0, (sectionLabel ?? '').split('(').length - 2);

  return (
    <AppText
      selectable
      variant="officialBody"
      style={[
        styles.paragraph,
        sectionNumber !== '' && styles.sectionStart,
        { paddingLeft: indentLevel * INDENT_WIDTH },
      ]}
    >
      <Text style={styles.sectionNumber}>
        <HighlightedText text={sectionNumber} ranges={ranges} />
      </Text>
      <HighlightedText
        text={text.slice(sectionNumber.length)}
        ranges={shiftRanges(ranges, -sectionNumber.length)}
      />
    </AppText>
  );
}

const styles = StyleSheet.create({
  paragraph: { paddingVertical: 6 },
  sectionStart: { paddingTop: 18 },
  sectionNumber: { fontFamily: TYPOGRAPHY.officialTitle.fontFamily },
});
