import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppStore } from '@/store/AppContext';
import { COLUMN_STYLE } from '@/theme/metrics';
import { ConfirmDialog } from './ConfirmDialog';
import { Notice } from './Notice';
import { TextButton } from './TextButton';

interface Props {
  storeName: 'savedOrdersPersistence' | 'preferencesPersistence';
  /** What the store holds, in the user's words. */
  subject: string;
}

/** Stays visible for as long as the user's data cannot be read or written. */
export function StorageNotice({ storeName, subject }: Props) {
  const { status, loadData, saveData, backUpAndResume } = useAppStore(storeName, (state) => state);
  const showToast = useAppStore('toast', (state) => state.showToast);
  const [isConfirming, setIsConfirming] = useState(false);
  if (status === 'loading' || status === 'ready') return null;

  return (
    <View role="alert" aria-live="assertive" style={styles.container}>
      {status === 'write_failed' ? (
        <Notice
          tone="accent"
          icon="alert-circle-outline"
          title={`Couldn’t store your ${subject}.`}
          message="Your phone may be full. Your latest changes will be lost if you close the app."
        >
          <TextButton label="Try again" onPress={saveData} />
        </Notice>
      ) : (
        <Notice
          tone="accent"
          icon="alert-circle-outline"
          title={`Couldn’t read your ${subject}.`}
          message="They have been left untouched, so new changes are not being kept."
        >
          <TextButton label="Try again" onPress={loadData} />
          <TextButton label="Start over" onPress={() => setIsConfirming(true)} />
        </Notice>
      )}
      {isConfirming && (
        <ConfirmDialog
          title="Start over?"
          message={`Hereby will go on without your earlier ${subject}. A copy of the unreadable data stays on this phone.`}
          confirmLabel="Yes, start over"
          onConfirm={() =>
            backUpAndResume().catch(() => showToast({ message: 'Couldn’t start over. Nothing was changed.' }))
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { ...COLUMN_STYLE, paddingVertical: 6 } });
