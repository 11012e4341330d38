import { memo } from 'react';
import type { Order } from '@/api/types';
import { AiMark } from '@/components/AiMark';
import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { getTopicIcon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useOpenBrowse } from '@/hooks/useOpenBrowse';
import { useAppStore } from '@/store/AppContext';
import { selectByIds } from '@/utils/selectByIds';

export const TaxonomySections = memo(function TaxonomySections({ summary }: Pick<Order, 'summary'>) {
  const openBrowse = useOpenBrowse();
  const { topics, affectedGroups } = useAppStore('orders', (state) => state);
  if (summary.status !== 'ready' || topics.length === 0) return null;

  return (
    <>
      <Section title="Who is affected" caption={<AiMark />}>
        <Row canWrap>
          {selectByIds(affectedGroups, summary.affectedGroups).map(({ id, label }) => (
            <Chip key={id} label={label} onPress={() => openBrowse({ groupIds: [id] })} />
          ))}
          {summary.affectedGroups.length === 0 && (
            <AppText variant="bodySmall" color="mutedText">
              No direct effect was found on any of the groups Hereby tracks.
            </AppText>
          )}
        </Row>
      </Section>
      <Section title="Topics" caption={<AiMark />}>
        <Row canWrap>
          {selectByIds(topics, summary.topics).map((topic) => (
            <Chip
              key={topic.id}
              icon={getTopicIcon(topic)}
              label={topic.label}
              onPress={() => openBrowse({ topicIds: [topic.id] })}
            />
          ))}
        </Row>
      </Section>
    </>
  );
});
