import type { Relation } from '@/api/types';
import { SourceSheet } from '@/components/SourceSheet';
import { useOrderDetail } from '@/hooks/useOrderDetail';
import { formatOrderReference } from '@/utils/orderLabels';

interface Props {
  /** Any one of the relations between the two orders; the sheet cites all of them. */
  relation: Relation;
  description: string;
  onClose(): void;
}

/** The sentence behind a relation is in the text of the acting order, whose detail this loads. */
export function RelationSourceSheet({
  relation: { fromDoc, fromEoNumber, toEoNumber },
  description,
  onClose,
}: Props) {
  const { detail, request } = useOrderDetail(fromDoc);
  const sourceSpans = (detail?.relations ?? [])
    .filter((relation) => relation.fromDoc === fromDoc && relation.toEoNumber === toEoNumber)
    .flatMap((relation) => relation.sourceSpans);
  const isReady = detail !== undefined && (sourceSpans.length > 0 || request.status === 'loaded');

  return (
    <SourceSheet
      statement={{ text: description, isAiWritten: false }}
      source={isReady ? { detail, sourceSpans } : request}
      sourceName={formatOrderReference(fromEoNumber)}
      onClose={onClose}
    />
  );
}
