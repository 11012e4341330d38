import * as v from 'valibot';
import { createStore } from 'zustand';
import type { Device } from '@/services/services';
import type { UserDataFormat } from './userDataPersistence';

const preferencesSchema = v.object({
  installId: v.string(),
  lastSyncAt: v.nullable(v.string()),
  appearance: v.picklist(['system', 'light', 'dark']),
  isWelcomeDismissed: v.boolean(),
  followedTopics: v.array(v.object({ topicId: v.string(), followedAt: v.string() })),
  breakingAlerts: v.boolean(),
  /** `requested`: the server may or may not have stored the install. */
  registration: v.picklist(['none', 'requested', 'confirmed']),
});

type Preferences = v.InferOutput<typeof preferencesSchema>;

export const PREFERENCES_FORMAT: UserDataFormat<Preferences> = {
  key: 'preferences',
  version: 1,
  schema: preferencesSchema,
};

interface PreferencesState extends Preferences {
  updatePreferences(changes: Partial<Preferences>): void;
  toggleFollowedTopic(topicId: string): void;
}

export type PreferencesStore = ReturnType<typeof createPreferencesStore>;

export function selectFollowedTopicIds({ followedTopics }: Preferences): string[] {
  return followedTopics.map((topic) => topic.topicId);
}

export function createPreferencesStore(device: Device) {
  return createStore<PreferencesState>((set, get) => ({
    installId: device.createUuid(),
    lastSyncAt: null,
    appearance: 'system',
    isWelcomeDismissed: false,
    followedTopics: [],
    breakingAlerts: false,
    registration: 'none',

    updatePreferences: (changes) => set(changes),

    toggleFollowedTopic(topicId) {
      const otherTopics = get().followedTopics.filter((topic) => topic.topicId !== topicId);
      const wasFollowed = otherTopics.length < get().followedTopics.length;
      const followedAt = new Date(device.getNow()).toISOString();
      set({ followedTopics: wasFollowed ? otherTopics : [...otherTopics, { topicId, followedAt }] });
    },
  }));
}
