import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useAppStore } from '@/store/AppContext';
import type { SavedOrder } from '@/store/savedOrdersFormat';
import { formatOrderReference } from '@/utils/orderLabels';

interface Props {
  savedOrder: SavedOrder;
  onClose(): void;
}

export function DeleteSavedOrderDialog({
  savedOrder: { documentNumber, eoNumber, note, draft },
  onClose,
}: Props) {
  const deleteSavedOrder = useAppStore('savedOrders', (state) => state.deleteSavedOrder);

  return (
    <ConfirmDialog
      title={`Delete ${formatOrderReference(eoNumber)} from Saved?`}
      message={
        note || draft
          ? 'Your note will be deleted too. This can’t be undone.'
          : 'You can find it again in Browse.'
      }
      confirmLabel="Delete"
      onConfirm={() => deleteSavedOrder(documentNumber)}
      onClose={onClose}
    />
  );
}
