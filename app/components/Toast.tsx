import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/store/AppContext';
import { GUTTER, RADIUS } from '@/theme/metrics';
import { darkTheme, lightTheme } from '@/theme/theme';
import { ThemeContext, useTheme } from '@/theme/ThemeContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { TextButton } from './TextButton';

export function Toast() {
  const inverseTheme = useTheme().name === 'light' ? darkTheme : lightTheme;
  const { toast, hideToast } = useAppStore('toast', (state) => state);
  useAnnouncement(toast?.message);
  if (!toast) return null;

  const retryAction = () => {
    hideToast(toast);
    toast.onRetry?.();
  };

  return (
    <ThemeContext value={inverseTheme}>
      <View style={styles.container}>
        <Row role="alert" gap={4} style={[styles.toast, { backgroundColor: inverseTheme.colors.fill }]}>
          <AppText variant="bodySmall" style={styles.message}>
            {toast.message}
          </AppText>
          {toast.onRetry && <TextButton label="Retry" onPress={retryAction} />}
          <IconButton
            icon="close"
            size={20}
            color="mutedText"
            accessibilityLabel="Dismiss"
            onPress={() => hideToast(toast)}
          />
        </Row>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    bottom: 12,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    paddingLeft: GUTTER,
    paddingVertical: 4,
    borderRadius: RADIUS.card,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)',
  },
  message: { flex: 1, paddingVertical: 6, paddingRight: 8 },
});
