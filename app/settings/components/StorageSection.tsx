import { useState } from 'react';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Touchable } from '@/components/Touchable';
import { useAppStore } from '@/store/AppContext';
import { formatTimestamp } from '@/utils/formatDate';

export function StorageSection() {
  const isOnline = useAppStore('environment', (state) => state.isOnline);
  const today = useAppStore('environment', (state) => state.today);
  const lastSyncAt = useAppStore('preferences', (state) => state.lastSyncAt);
  const clearCache = useAppStore('sync', (state) => state.clearCache);
  const [isConfirming, setIsConfirming] = useState(false);

  const consequence = isOnline
    ? 'Hereby will download the orders again.'
    : 'You’re offline, so only your saved orders will be readable until you reconnect.';

  return (
    <Section title="Storage">
      <ListCard>
        <ListRow
          icon="sync-outline"
          title="Last sync"
          description={lastSyncAt ? `Updated ${formatTimestamp(Date.parse(lastSyncAt), today)}` : 'Not yet'}
        />
        <Touchable aria-label="Clear cache" onPress={() => setIsConfirming(true)}>
          <ListRow icon="trash-outline" title="Clear cache" description="Keeps your saved orders and notes" />
        </Touchable>
      </ListCard>
      {isConfirming && (
        <ConfirmDialog
          title="Clear the cache?"
          message={`${consequence} Your saved orders, notes, topics and settings are kept.`}
          confirmLabel="Clear"
          onConfirm={clearCache}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
