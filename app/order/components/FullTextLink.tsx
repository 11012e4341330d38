import { useNavigation } from '@react-navigation/native';
import type { OrderDetail } from '@/api/types';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';
import type { DetailRequest } from '@/hooks/useOrderDetail';
import type { AppNavigation } from '@/navigation/types';
import { TextNotices } from './TextNotices';

interface Props {
  documentNumber: string;
  detail: OrderDetail | undefined;
  request: DetailRequest;
}

/** The way to the full text, or the reason why there is none. */
export function FullTextLink({ documentNumber, detail, request }: Props) {
  const navigation = useNavigation<AppNavigation>();
  const isTextExpected = detail ? detail.paragraphs.length > 0 : request.status === 'loading';

  return (
    <>
      {isTextExpected && (
        <Button
          variant="secondary"
          icon="reader-outline"
          label="Read the full text here"
          onPress={() => navigation.navigate('FullText', { documentNumber })}
        />
      )}
      {detail && <TextNotices detail={detail} />}
      {request.status === 'failed' && (
        <Notice
          icon="alert-circle-outline"
          title="Couldn’t load the sources."
          message="The full text and key dates may be missing."
        >
          <TextButton label="Try again" onPress={request.retryRequest} />
        </Notice>
      )}
      {request.status === 'offline' && !detail && (
        <Notice
          icon="cloud-offline-outline"
          title="Sources and full text aren’t on your phone yet."
          message="They’ll load when you’re back online."
        />
      )}
    </>
  );
}
