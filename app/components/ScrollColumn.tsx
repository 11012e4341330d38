import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { COLUMN_STYLE } from '@/theme/metrics';

/** The scrolling body of a screen. Pressing the active tab scrolls it to the top. */
export function ScrollColumn(scrollViewProps: ScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...COLUMN_STYLE, flexGrow: 1, gap: 12, paddingTop: 8, paddingBottom: 28 },
});
