import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Tag } from '@/components/Tag';

interface Props {
  tag: string;
  caption: string;
  children: ReactNode;
}

export function HeroCard({ tag, caption, children }: Props) {
  return (
    <Card edgeColor="brand" style={styles.card}>
      <Row canWrap>
        <Tag tone="brand" label={tag} />
        <AppText variant="metadata" color="mutedText">
          {caption}
        </AppText>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: 6 } });
