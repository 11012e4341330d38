import { memo } from 'react';
import type { CitedKeyDate, OrderDetail } from '@/api/types';
import { AppText } from '@/components/AppText';
import { DateRow } from '@/components/DateRow';
import { ExpandableList } from '@/components/ExpandableList';
import { ListCard } from '@/components/ListCard';
import { Section } from '@/components/Section';
import { Touchable } from '@/components/Touchable';
import { formatDate } from '@/utils/formatDate';
import { KEY_DATE_LABELS } from '@/utils/orderLabels';
import { getSpanText } from '@/utils/sourceSpans';
import { truncateText } from '@/utils/truncateText';
import type { SourcedStatement } from '../summaryStatements';
import { SectionMarker } from './SectionMarker';

interface Props {
  detail: OrderDetail;
  onSelect(statement: SourcedStatement): void;
}

const MAX_QUOTATION_LENGTH = 170;
/** The section marker repeats it. */
const SUBSECTION_LETTER = /^\(\w{1,5}\) /;

export const KeyDatesSection = memo(function KeyDatesSection({ detail, onSelect }: Props) {
  if (detail.keyDates.length === 0) return null;

  function renderKeyDate({ date, kind, sourceSpans }: CitedKeyDate, index: number) {
    const citation = { detail, sourceSpans };
    const text = `${KEY_DATE_LABELS[kind]}: ${formatDate(date)}`;
    const quotation = sourceSpans.map((span) => getSpanText(detail.paragraphs, span)).join(' … ');

    return (
      <Touchable
        key={index}
        accessibilityHint="Shows the source"
        onPress={() => onSelect({ text, isAiWritten: false, citation })}
      >
        <DateRow date={date} caption={KEY_DATE_LABELS[kind]}>
          <AppText variant="bodySmall">
            <AppText variant="officialExcerpt">
              {truncateText(quotation.replace(SUBSECTION_LETTER, ''), MAX_QUOTATION_LENGTH)}
            </AppText>
            <SectionMarker citation={citation} />
          </AppText>
        </DateRow>
      </Touchable>
    );
  }

  return (
    <Section title="Key dates">
      <ExpandableList
        items={detail.keyDates}
        previewCount={3}
        renderItems={(keyDates) => <ListCard>{keyDates.map(renderKeyDate)}</ListCard>}
      />
    </Section>
  );
});
