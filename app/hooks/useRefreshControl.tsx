import { useState } from 'react';
import { Platform, RefreshControl } from 'react-native';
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

  // iOS ignores `enabled`. Android keeps the control, because removing it remounts the scroll view.
  if (!isOnline && Platform.OS === 'ios') return undefined;

  return (
    <RefreshControl
      enabled={isOnline}
      refreshing={isRefreshing}
      onRefresh={refreshOrders}
      tintColor={colors.mutedText}
      colors={[colors.brand]}
      progressBackgroundColor={colors.surface}
    />
  );
}
