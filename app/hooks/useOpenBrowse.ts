import { useNavigation } from '@react-navigation/native';
import type { AppNavigation } from '@/navigation/types';
import { useAppStore } from '@/store/AppContext';
import type { OrderFilters } from '@/utils/orderFilters';

/** Returns a function that opens Browse with `filters` in place of its query and filters. */
export function useOpenBrowse() {
  const navigation = useNavigation<AppNavigation>();
  const resetFilters = useAppStore('filters', (state) => state.resetFilters);

  return (filters: Partial<OrderFilters>) => {
    resetFilters(filters);
    navigation.navigate('BrowseTab', { screen: 'Browse', pop: true });
  };
}
