import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { ArchivePlaceholder } from '@/components/ArchivePlaceholder';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PartialArchiveNotice } from '@/components/PartialArchiveNotice';
import { Row } from '@/components/Row';
import { ScreenTitle } from '@/components/ScreenTitle';
import { ScrollColumn } from '@/components/ScrollColumn';
import { useFormatTotal } from '@/hooks/useFormatTotal';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { useAppStore } from '@/store/AppContext';
import { COLUMN_STYLE } from '@/theme/metrics';
import { formatCount, getNounForm } from '@/utils/formatCount';
import { FilterChips } from '../components/FilterChips';
import { FilterSheet, type FilterSheetTarget } from '../components/FilterSheet';
import { OrderList } from '../components/OrderList';
import { SearchField } from '../components/SearchField';
import { SortButton } from '../components/SortButton';
import { MAX_QUERY_LENGTH, parseQuery } from '../search/parseQuery';
import { selectOrders } from '../selectOrders';

/** In a lower window, measured in units of the font scale, the title gives its room to the list. */
const MIN_HEIGHT_FOR_TITLE = 500;

export function BrowseScreen() {
  const { windowHeight, fontScale } = useLayoutMetrics();
  const formatTotal = useFormatTotal();
  const orders = useAppStore('orders', (state) => state.orders);
  const { query: typedText, filters, sortKey, resetFilters } = useAppStore('filters', (state) => state);
  const [sheetTarget, setSheetTarget] = useState<FilterSheetTarget | null>(null);

  // The field shows each keystroke at once; the list follows in an interruptible render.
  const queryText = useDeferredValue(typedText).trim();
  const isTooLong = queryText.length > MAX_QUERY_LENGTH;
  const query = useMemo(() => parseQuery(queryText.slice(0, MAX_QUERY_LENGTH)), [queryText]);
  const results = useMemo(
    () => (isTooLong ? [] : selectOrders(orders, query, filters, sortKey)),
    [filters, isTooLong, orders, query, sortKey],
  );

  if (orders.length === 0) {
    return (
      <ScrollColumn>
        <ScreenTitle title="Browse" />
        <ArchivePlaceholder />
      </ScrollColumn>
    );
  }

  return (
    <>
      <View style={styles.header}>
        {windowHeight / fontScale >= MIN_HEIGHT_FOR_TITLE && <ScreenTitle title="Browse" />}
        <SearchField />
        <FilterChips onOpenSheet={setSheetTarget} />
        <PartialArchiveNotice />
        <Row isSpaceBetween canWrap gap={0} style={styles.resultBar}>
          <AppText
            testID="result-count"
            accessibilityLiveRegion="polite"
            variant="smallLabel"
            color="mutedText"
          >
            {formatTotal(results.length)} {getNounForm(results.length, 'order')}
          </AppText>
          <SortButton />
        </Row>
      </View>
      {results.length > 0 ? (
        <OrderList
          orders={results}
          query={query}
          criteriaKey={JSON.stringify([queryText, filters, sortKey])}
        />
      ) : (
        <ScrollColumn automaticallyAdjustKeyboardInsets keyboardDismissMode="on-drag">
          {/* The wrapper keeps the message at the top, where the keyboard does not cover it. */}
          <View>
            <EmptyState
              icon="search-outline"
              title="No orders match these filters"
              message={
                isTooLong
                  ? `This search is longer than ${formatCount(MAX_QUERY_LENGTH, 'character')}. Try a few words from it.`
                  : 'Try fewer words, or remove a filter. Hereby covers orders since 1994.'
              }
            >
              <Button label="Clear" onPress={resetFilters} />
            </EmptyState>
          </View>
        </ScrollColumn>
      )}
      {sheetTarget && <FilterSheet target={sheetTarget} query={query} onClose={() => setSheetTarget(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { ...COLUMN_STYLE, gap: 8, paddingTop: 8 },
  resultBar: { marginTop: -8 },
});
