import { useAppStore } from '@/store/AppContext';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** Takes the place of a screen's content while the phone has no orders. */
export function ArchivePlaceholder() {
  const isOnline = useAppStore('environment', (state) => state.isOnline);
  const updateConnection = useAppStore('environment', (state) => state.updateConnection);
  const isComplete = useAppStore('orders', (state) => state.completeness === 'complete');
  const { status, syncOrders } = useAppStore('sync', (state) => state);
  const showToast = useAppStore('toast', (state) => state.showToast);

  async function retrySync() {
    if (await updateConnection()) await syncOrders();
    else showToast({ message: 'Still no connection.' });
  }

  if (isComplete) {
    return (
      <EmptyState
        icon="file-tray-outline"
        title="No orders yet"
        message="Our server is still collecting them. Please check again soon."
      >
        <Button label="Check again" icon="refresh" onPress={retrySync} />
      </EmptyState>
    );
  }

  if (isOnline && status !== 'failed') return <Skeleton accessibilityLabel="Loading orders" cardCount={4} />;

  return (
    <EmptyState
      icon={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
      title="Couldn’t load the orders"
      message={
        isOnline
          ? 'Hereby couldn’t reach its server. If this Wi-Fi asks you to sign in, do that first.'
          : 'Connect to the internet to download them. After that, Hereby works offline.'
      }
    >
      <Button label="Retry" icon="refresh" onPress={retrySync} />
    </EmptyState>
  );
}
