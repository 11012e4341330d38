import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface Props {
  icon: IconName;
  title: string;
  description?: string;
  trailing?: ReactNode;
}

export function ListRow({ icon, title, description, trailing }: Props) {
  return (
    <Row gap={12} style={styles.row}>
      <Icon name={icon} size={21} color="brand" />
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="mutedText">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, paddingVertical: 10 },
  text: { flex: 1 },
});
