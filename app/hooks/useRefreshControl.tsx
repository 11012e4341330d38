import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useAppStore } from '@/store/AppContext';
import { useTheme } from '@/theme/ThemeContext';

/** Returns the `refreshControl` prop for a list of orders. Refresh is disabled offline. */
export function useRefreshControl() {
  const { colors } = useTheme();
  const isOnline = useAppStore('environment', (state) => state.isOnline);
  const syncOrders = useAppStore('sync', (state) => state.syncOrders);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshOrders() {
    setIsRefreshing(true);
    await syncOrders();
    setIsRefreshing(false);
  }

  // Removing the control would remount the list. iOS ignores `enabled`, so there the spinner is hidden.
  return (
    <RefreshControl
      enabled={isOnline}
      refreshing={isRefreshing}
      onRefresh={isOnline ? refreshOrders : undefined}
      tintColor={isOnline ? colors.mutedText : 'transparent'}
      colors={[colors.brand]}
      progressBackgroundColor={colors.surface}
    />
  );
}
