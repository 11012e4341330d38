import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Row } from './Row';

interface Props {
  title: string;
  caption?: string;
  variant?: 'screenTitle' | 'wordmark';
}

export function ScreenTitle({ title, caption, variant = 'screenTitle' }: Props) {
  return (
    <Row isSpaceBetween canWrap style={styles.row}>
      <AppText role="heading" variant={variant}>
        {title}
      </AppText>
      {caption !== undefined && (
        <AppText variant="smallLabel" color="mutedText">
          {caption}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 42, flexShrink: 0, alignContent: 'center' } });
