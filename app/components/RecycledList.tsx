import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP, COLUMN_STYLE } from '@/theme/metrics';

interface Props<Item> extends FlashListProps<Item> {
  listRef?: RefObject<FlashListRef<Item> | null>;
}

/** The style of the view around each card. */
export const CARD_ROW_STYLE = { ...COLUMN_STYLE, paddingBottom: CARD_GAP };

// FlashList's default would hide an item that is inserted at the top.
const NO_SCROLL_ANCHORING = { disabled: true };

/** The scrolling body of a screen with a long list. Pressing the active tab scrolls it to the top. */
export function RecycledList<Item>({ listRef, ...listProps }: Props<Item>) {
  const defaultRef = useRef<FlashListRef<Item>>(null);
  const ref = listRef ?? defaultRef;
  useScrollToTop(ref);

  // FlashList counts its offset within its parent as scrolled distance, so it needs a parent of its own.
  return (
    <View style={styles.container}>
      <FlashList
        ref={ref}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        contentContainerStyle={styles.content}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 }, content: { paddingTop: 2, paddingBottom: 18 } });
