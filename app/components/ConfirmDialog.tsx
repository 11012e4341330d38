import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS } from '@/theme/metrics';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Row } from './Row';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  /** Called on cancel, and before `onConfirm`. */
  onClose(): void;
}

/** Visible for as long as it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
}: Props) {
  const styles = useStyles(createStyles);

  function confirmAction() {
    onClose();
    onConfirm();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <ScrollView
        style={styles.backdrop}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.dialog} onAccessibilityEscape={onClose}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="mutedText">{message}</AppText>
          <Row canWrap style={styles.actions}>
            <Button variant="secondary" label={cancelLabel} onPress={onClose} style={styles.button} />
            <Button label={confirmLabel} onPress={confirmAction} style={styles.button} />
          </Row>
        </View>
      </ScrollView>
    </Modal>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    backdrop: { backgroundColor: 'rgba(0, 0, 0, 0.5)' },
    content: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 24,
      paddingVertical: 60,
    },
    dialog: {
      width: '100%',
      maxWidth: 420,
      gap: 8,
      padding: 20,
      borderRadius: RADIUS.sheet,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    actions: { marginTop: 12 },
    button: { flexGrow: 1, flexShrink: 1 },
  });
