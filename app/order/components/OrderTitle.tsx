import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { TextButton } from '@/components/TextButton';
import { getTitleVariant } from '@/theme/typography';
import { truncateText } from '@/utils/truncateText';

const MAX_COLLAPSED_LENGTH = 180;

export function OrderTitle({ title }: { title: string }) {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View>
      <AppText selectable role="heading" variant={getTitleVariant(title)}>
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
