import { useNavigation } from '@react-navigation/native';
import type { AppNavigation } from '@/navigation/types';

export function useOpenOrder() {
  const navigation = useNavigation<AppNavigation>();

  return (documentNumber: string, originDocumentNumber?: string) => {
    // The second press of a double tap arrives after the screen has lost focus.
    if (navigation.isFocused()) navigation.push('OrderDetail', { documentNumber, originDocumentNumber });
  };
}
