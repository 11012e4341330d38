import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/theme/metrics';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/ThemeContext';
import { formatOrderNumber } from '@/utils/orderLabels';
import { AppText } from './AppText';

export function NumberBadge({ eoNumber }: { eoNumber: number | null }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.badge}>
      <AppText variant="smallLabel" color="onBrand">
        {formatOrderNumber(eoNumber)}
      </AppText>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    badge: {
      paddingHorizontal: 8,
      paddingVertical: 4,
      borderRadius: RADIUS.badge,
      backgroundColor: colors.brand,
    },
  });
