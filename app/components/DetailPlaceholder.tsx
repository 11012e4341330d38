import type { DetailRequest } from '@/hooks/useOrderDetail';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** Takes the place of content that needs an order's detail. */
export function DetailPlaceholder({ request }: { request: DetailRequest }) {
  switch (request.status) {
    case 'offline':
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title="Needs connection"
          message="This isn’t on your phone yet. Orders you save stay readable offline."
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon="alert-circle-outline"
          title="Couldn’t load this order"
          message="Please try again in a moment."
        >
          <Button label="Retry" icon="refresh" onPress={request.retryRequest} />
        </EmptyState>
      );
    default:
      return <Skeleton accessibilityLabel="Loading the order" cardCount={2} />;
  }
}
