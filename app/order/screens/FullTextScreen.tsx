import { useLayoutEffect } from 'react';
import { DetailPlaceholder } from '@/components/DetailPlaceholder';
import { ScrollColumn } from '@/components/ScrollColumn';
import { useOrderDetail } from '@/hooks/useOrderDetail';
import type { ScreenProps } from '@/navigation/types';
import { formatOrderNumber } from '@/utils/orderLabels';
import { FullText } from '../components/FullText';

export function FullTextScreen({ navigation, route }: ScreenProps<'FullText'>) {
  const { documentNumber, citation } = route.params;
  const { detail, request } = useOrderDetail(documentNumber);

  useLayoutEffect(() => {
    if (detail?.eoNumber)
      navigation.setOptions({ title: `Full text of ${formatOrderNumber(detail.eoNumber)}` });
  }, [detail?.eoNumber, navigation]);

  return detail ? (
    <FullText
      detail={detail}
      sourceSpans={citation?.updatedAt === detail.updatedAt ? citation.sourceSpans : undefined}
    />
  ) : (
    <ScrollColumn>
      <DetailPlaceholder request={request} />
    </ScrollColumn>
  );
}
