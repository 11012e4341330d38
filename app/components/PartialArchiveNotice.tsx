import { useAppStore } from '@/store/AppContext';
import { Notice } from './Notice';
import { TextButton } from './TextButton';

export function PartialArchiveNotice() {
  const isPartial = useAppStore('orders', (state) => state.completeness === 'partial');
  const isOnline = useAppStore('environment', (state) => state.isOnline);
  const { status, syncOrders } = useAppStore('sync', (state) => state);
  if (!isPartial) return null;

  return (
    <Notice
      icon="cloud-download-outline"
      title={status === 'syncing' ? 'Loading older orders.' : 'Older orders are missing.'}
      message="Totals are not final yet."
    >
      {status !== 'syncing' && isOnline && <TextButton label="Load the rest" onPress={syncOrders} />}
    </Notice>
  );
}
