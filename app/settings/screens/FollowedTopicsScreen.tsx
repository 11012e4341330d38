import { AppText } from '@/components/AppText';
import { ArchivePlaceholder } from '@/components/ArchivePlaceholder';
import { getTopicIcon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { OptionRow } from '@/components/OptionRow';
import { ScrollColumn } from '@/components/ScrollColumn';
import { useFollowedTopicIds } from '@/hooks/useFollowedTopicIds';
import { useAppStore } from '@/store/AppContext';

export function FollowedTopicsScreen() {
  const topics = useAppStore('orders', (state) => state.topics);
  const followedTopicIds = useFollowedTopicIds();
  const toggleFollowedTopic = useAppStore('preferences', (state) => state.toggleFollowedTopic);

  return (
    <ScrollColumn>
      <AppText variant="bodySmall" color="mutedText">
        Topics you follow get a shortcut in Browse. If Breaking alerts are on, you get them for these topics
        only, or for all topics when you follow none.
      </AppText>
      {topics.length === 0 ? (
        <ArchivePlaceholder />
      ) : (
        <ListCard>
          {topics.map((topic) => (
            <OptionRow
              key={topic.id}
              role="checkbox"
              icon={getTopicIcon(topic)}
              title={topic.label}
              isSelected={followedTopicIds.includes(topic.id)}
              onPress={() => toggleFollowedTopic(topic.id)}
            />
          ))}
        </ListCard>
      )}
    </ScrollColumn>
  );
}
