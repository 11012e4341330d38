import Ionicons from '@expo/vector-icons/Ionicons';
import type { Topic } from '@/api/types';
import type { ColorName } from '@/theme/theme';
import { useTheme } from '@/theme/ThemeContext';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or control around an icon carries its meaning for screen readers. */
export function Icon({ name, size = 18, color = 'mutedText' }: Props) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

/** The server can add a topic whose glyph this build lacks. */
export function getTopicIcon(topic: Topic): IconName {
  return topic.icon in Ionicons.glyphMap ? (topic.icon as IconName) : 'pricetag-outline';
}
