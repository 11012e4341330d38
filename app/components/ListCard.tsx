import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/theme/theme';
import { Card } from './Card';
import { DividedList } from './DividedList';

interface Props {
  children: ReactNode;
  edgeColor?: ColorName;
}

export function ListCard({ children, edgeColor }: Props) {
  return (
    <Card edgeColor={edgeColor} style={styles.card}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 2 } });
