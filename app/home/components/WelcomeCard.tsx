import { useNavigation } from '@react-navigation/native';
import { Notice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';
import type { AppNavigation } from '@/navigation/types';
import { useAppStore } from '@/store/AppContext';

export function WelcomeCard() {
  const navigation = useNavigation<AppNavigation>();
  const { isWelcomeDismissed, updatePreferences } = useAppStore('preferences', (state) => state);
  if (isWelcomeDismissed) return null;

  return (
    <Notice
      tone="brand"
      icon="sparkles-outline"
      title="Hereby is independent, not a government app."
      message="Summaries are written by AI and may contain errors. Every sentence links to its source."
    >
      <TextButton label="Choose topics" onPress={() => navigation.navigate('FollowedTopics')} />
      <TextButton label="Got it" onPress={() => updatePreferences({ isWelcomeDismissed: true })} />
    </Notice>
  );
}
