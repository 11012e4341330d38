import { ScrollView, StyleSheet } from 'react-native';
import { COLUMN_STYLE } from '@/theme/metrics';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props {
  actionLabel: string;
  onAction(): void;
}

export function ErrorFallback({ actionLabel, onAction }: Props) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="construct-outline"
        title="Something went wrong"
        message="Your saved orders and notes are safe. If this keeps happening, clear the cache in Settings."
      >
        <Button label={actionLabel} onPress={onAction} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { ...COLUMN_STYLE, flexGrow: 1 } });
