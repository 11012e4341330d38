import { DetailPlaceholder } from '@/components/DetailPlaceholder';
import { ScrollColumn } from '@/components/ScrollColumn';
import { useOrderDetail } from '@/hooks/useOrderDetail';
import type { ScreenProps } from '@/navigation/types';
import { FullText } from '../components/FullText';

export function FullTextScreen({ route }: ScreenProps<'FullText'>) {
  const { documentNumber, citation } = route.params;
  const { detail, request } = useOrderDetail(documentNumber);

  return detail ? (
    <FullText
      detail={detail}
      sourceSpans={citation?.updatedAt === detail.updatedAt ? citation.sourceSpans : []}
    />
  ) : (
    <ScrollColumn>
      <DetailPlaceholder request={request} />
    </ScrollColumn>
  );
}
