import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ScrollColumn } from '@/components/ScrollColumn';
import { TextButton } from '@/components/TextButton';
import { useOrder } from '@/hooks/useOrder';
import type { ScreenProps } from '@/navigation/types';
import { useAppStore } from '@/store/AppContext';
import { findSavedOrder } from '@/store/savedOrdersStore';
import { MAX_NOTE_LENGTH } from '@/utils/note';
import { NoteField } from '../components/NoteField';

export function NoteEditorScreen({ navigation, route }: ScreenProps<'NoteEditor'>) {
  const { documentNumber } = route.params;
  const order = useOrder(documentNumber);
  const savedOrder = useAppStore('savedOrders', (state) => findSavedOrder(state, documentNumber));
  const { saveOrder, setNote, setDraft } = useAppStore('savedOrders', (state) => state);
  const storedNote = savedOrder?.note ?? '';
  const [text, setText] = useState(savedOrder?.draft ?? storedNote);
  const [isSaved, setIsSaved] = useState(false);
  const [isConfirmingTruncation, setIsConfirmingTruncation] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(!isSaved && text.trim() !== storedNote, ({ data }) => setBlockedAction(data.action));

  // The system can end a background app without notice.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      setDraft(documentNumber, text.trim() === storedNote ? undefined : text),
    );
    return () => subscription.remove();
  }, [documentNumber, setDraft, storedNote, text]);

  // Leaves after the render that lifts `usePreventRemove`.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function saveNote() {
    // The order can have been removed from Saved in another tab while the note was being typed.
    if (order) saveOrder(order);
    setNote(documentNumber, text);
    setIsSaved(true);
  }

  function discardChanges(action: NavigationAction) {
    setDraft(documentNumber, undefined);
    navigation.dispatch(action);
  }

  useLayoutEffect(() => {
    const isTooLong = text.trim().length > MAX_NOTE_LENGTH;
    navigation.setOptions({
      headerRight: () => (
        <View style={styles.headerAction}>
          <TextButton
            label="Save note"
            onPress={isTooLong ? () => setIsConfirmingTruncation(true) : saveNote}
          />
        </View>
      ),
    });
  });

  return (
    <ScrollColumn automaticallyAdjustKeyboardInsets>
      <AppText variant="officialRowTitle" numberOfLines={1}>
        {order?.title ?? savedOrder?.title}
      </AppText>
      <NoteField text={text} onChangeText={setText} />
      {isConfirmingTruncation && (
        <ConfirmDialog
          title="Shorten this note?"
          message={`A note holds ${MAX_NOTE_LENGTH} characters. The rest will be left out.`}
          cancelLabel="Keep editing"
          confirmLabel="Shorten and save"
          onConfirm={saveNote}
          onClose={() => setIsConfirmingTruncation(false)}
        />
      )}
      {blockedAction && (
        <ConfirmDialog
          title="Discard your changes?"
          message="What you typed hasn’t been saved."
          cancelLabel="Keep editing"
          confirmLabel="Discard"
          onConfirm={() => discardChanges(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({ headerAction: { paddingHorizontal: 12 } });
