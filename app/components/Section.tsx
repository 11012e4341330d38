import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP } from '@/theme/metrics';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/ThemeContext';
import { AppText } from './AppText';
import { Row } from './Row';

interface Props {
  title: string;
  caption?: ReactNode;
  /** A `TextButton` at the end of the header. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, caption, action, children }: Props) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.section}>
      <Row isSpaceBetween canWrap gap={4} style={action !== undefined && styles.headerWithAction}>
        <Row style={styles.title}>
          <View style={styles.bar} />
          <AppText role="heading" variant="sectionTitle">
            {title}
          </AppText>
        </Row>
        {caption !== undefined && (
          <AppText variant="metadata" color="mutedText">
            {caption}
          </AppText>
        )}
        {action}
      </Row>
      {children}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    section: { gap: CARD_GAP, marginTop: 8 },
    // Offsets the action's touch target, so that all headers have the same spacing.
    headerWithAction: { marginVertical: -CARD_GAP },
    title: { flexShrink: 1 },
    bar: { width: 4, height: 16, borderRadius: 2, backgroundColor: colors.brand },
  });
