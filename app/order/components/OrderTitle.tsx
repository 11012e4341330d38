import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { TextButton } from '@/components/TextButton';
import { truncateText } from '@/utils/truncateText';

const MAX_HEADLINE_LENGTH = 130;
const MAX_COLLAPSED_LENGTH = 220;

export function OrderTitle({ title }: { title: string }) {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View>
      <AppText
        selectable
        role="heading"
        variant={title.length > MAX_HEADLINE_LENGTH ? 'officialTitle' : 'officialHeadline'}
      >
        {isExpanded ? title : truncateText(title, MAX_COLLAPSED_LENGTH)}
      </AppText>
      {title.length > MAX_COLLAPSED_LENGTH && (
        <TextButton
          label={isExpanded ? 'Show less' : 'Show full title'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}
