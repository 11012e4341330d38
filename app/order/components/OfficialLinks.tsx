import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Order } from '@/api/types';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useAppStore } from '@/store/AppContext';

export const OfficialLinks = memo(function OfficialLinks({
  order: { officialHtmlUrl, pdfUrl },
}: {
  order: Order;
}) {
  const openLink = useOpenLink();
  const isOnline = useAppStore('environment', (state) => state.isOnline);
  const disabledReason = isOnline ? undefined : 'Needs connection';

  return (
    <Row canWrap style={styles.row}>
      <Button
        icon="open-outline"
        label="Read official document"
        disabledReason={disabledReason}
        onPress={() => openLink(officialHtmlUrl)}
        style={styles.documentButton}
      />
      {pdfUrl !== null && (
        <Button
          variant="secondary"
          icon="document-outline"
          label="PDF"
          disabledReason={disabledReason}
          onPress={() => openLink(pdfUrl)}
          style={styles.pdfButton}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { flexShrink: 0 },
  documentButton: { flexGrow: 4, flexShrink: 1 },
  pdfButton: { flexGrow: 1, flexShrink: 1 },
});
