import { StyleSheet } from 'react-native';
import { useAppStore } from '@/store/AppContext';
import { GUTTER } from '@/theme/metrics';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/ThemeContext';
import { formatTimestamp } from '@/utils/formatDate';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

export function OfflineBar() {
  const styles = useStyles(createStyles);
  const isOnline = useAppStore('environment', (state) => state.isOnline);
  const today = useAppStore('environment', (state) => state.today);
  const lastSyncAt = useAppStore('preferences', (state) => state.lastSyncAt);
  if (isOnline) return null;

  return (
    <Row role="status" aria-live="polite" style={styles.bar}>
      <Icon name="cloud-offline-outline" color="text" />
      <AppText variant="smallLabel">
        {lastSyncAt
          ? `Offline — showing data from ${formatTimestamp(Date.parse(lastSyncAt), today)}`
          : 'Offline'}
      </AppText>
    </Row>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      justifyContent: 'center',
      paddingHorizontal: GUTTER,
      paddingVertical: 7,
      backgroundColor: colors.fill,
    },
  });
