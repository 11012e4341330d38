import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import type { Citation } from '@/components/SourceSheet';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/ThemeContext';
import { NO_BREAK_SPACE } from '@/theme/typography';
import { formatSectionMarker } from '@/utils/sourceSpans';

/** Nested in the text that it cites. It is text, not a view, so it keeps the baseline on every platform. */
export function SectionMarker({ citation }: { citation: Citation }) {
  const styles = useStyles(createStyles);
  const label = formatSectionMarker(citation.detail.paragraphs, citation.sourceSpans);

  return (
    <>
      {NO_BREAK_SPACE}
      <AppText variant="smallLabel" color="brand" style={styles.marker}>
        {` ${label} `.replace(/ /g, NO_BREAK_SPACE)}
      </AppText>
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({ marker: { lineHeight: undefined, backgroundColor: colors.brandTint } });
