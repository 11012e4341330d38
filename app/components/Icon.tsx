import { memo } from 'react';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { Topic } from '@/api/types';
import type { ColorName } from '@/theme/theme';
import { useTheme } from '@/theme/ThemeContext';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** For an icon inside text: it grows with the user's text size. */
  isInline?: boolean;
}

/** Decorative: the text or control around an icon carries its meaning for screen readers. */
export const Icon = memo(function Icon({ name, size = 18, color = 'mutedText', isInline = false }: Props) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} allowFontScaling={isInline} aria-hidden />;
});

/** The server can add a topic whose glyph this build lacks. */
export function getTopicIcon(topic: Topic): IconName {
  return topic.icon in Ionicons.glyphMap ? (topic.icon as IconName) : 'pricetag-outline';
}
