import { useShallow } from 'zustand/react/shallow';
import { useAppStore } from '@/store/AppContext';
import { selectFollowedTopicIds } from '@/store/preferencesStore';

export function useFollowedTopicIds(): string[] {
  return useAppStore('preferences', useShallow(selectFollowedTopicIds));
}
