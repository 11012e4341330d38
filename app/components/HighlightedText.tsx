import { Text } from 'react-native';
import { useTheme } from '@/theme/ThemeContext';
import { splitByRanges, type TextRange } from '@/utils/sourceSpans';

interface Props {
  text: string;
  ranges: TextRange[];
}

/** Must be nested in an `AppText`. */
export function HighlightedText({ text, ranges }: Props) {
  const { colors } = useTheme();

  return splitByRanges(text, ranges).map((segment, index) =>
    segment.isHighlighted ? (
      <Text key={index} testID="highlight" style={{ backgroundColor: colors.highlight, color: colors.text }}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}
