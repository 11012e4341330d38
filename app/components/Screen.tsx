import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBar } from './OfflineBar';
import { StorageNotice } from './StorageNotice';
import { Toast } from './Toast';

interface Props {
  hasHeader: boolean;
  children: ReactNode;
}

/** The navigator wraps every screen in this: safe areas, the offline bar, storage notices and the toast. */
export function Screen({ hasHeader, children }: Props) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View
      style={{
        flex: 1,
        paddingTop: hasHeader ? 0 : insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <OfflineBar />
      <StorageNotice storeName="savedOrdersPersistence" subject="saved orders and notes" />
      <StorageNotice storeName="preferencesPersistence" subject="settings" />
      {children}
      {isFocused && <Toast />}
    </View>
  );
}
