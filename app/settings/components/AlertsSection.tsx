import { useNavigation } from '@react-navigation/native';
import { Switch } from 'react-native';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { TextButton } from '@/components/TextButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFollowedTopicIds } from '@/hooks/useFollowedTopicIds';
import type { AppNavigation } from '@/navigation/types';
import type { AlertsProblem } from '@/store/alertsStore';
import { useAppStore, useServices } from '@/store/AppContext';
import { lightTheme } from '@/theme/theme';
import { useTheme } from '@/theme/ThemeContext';
import { formatCount } from '@/utils/formatCount';
import { selectByIds } from '@/utils/selectByIds';
import { NavigationRow } from './NavigationRow';

const PROBLEM_NOTICES: Record<AlertsProblem, { title: string; message: string }> = {
  permission_denied: {
    title: 'Notifications are off for Hereby.',
    message: 'Allow them in your phone’s settings, then turn alerts on here.',
  },
  no_token: {
    title: 'Alerts couldn’t be turned on.',
    message: 'This phone’s notification service didn’t answer. Please try again later.',
  },
  registration_failed: {
    title: 'Alerts couldn’t be turned on.',
    message: 'Our server couldn’t sign this phone up. Please try again later.',
  },
  update_failed: {
    title: 'Your alert settings haven’t reached our server.',
    message: 'Until they do, you may miss alerts or get ones you turned off.',
  },
};

const MAX_LISTED_TOPIC_COUNT = 3;

export function AlertsSection() {
  const { colors } = useTheme();
  const { device } = useServices();
  const navigation = useNavigation<AppNavigation>();
  const alerts = useAppStore('alerts', (state) => state);
  const isOn = useAppStore('preferences', (state) => state.breakingAlerts);
  const notice = alerts.problem && PROBLEM_NOTICES[alerts.problem];
  const alertsDescription = useAlertsDescription();
  const topicsDescription = useFollowedTopicsDescription();
  useAnnouncement(notice?.title);

  const toggle = (
    <Switch
      accessibilityLabel="Breaking alerts"
      style={{ alignSelf: 'center' }}
      value={isOn || alerts.isEnabling}
      disabled={alerts.isEnabling}
      onValueChange={(value) => (value ? alerts.enableAlerts() : alerts.disableAlerts())}
      trackColor={{ false: colors.mutedMark, true: colors.brand }}
      thumbColor={lightTheme.colors.surface}
    />
  );

  return (
    <Section title="Alerts">
      <ListCard>
        <ListRow
          icon="notifications-outline"
          title="Breaking alerts"
          description={alertsDescription}
          trailing={toggle}
        />
        <NavigationRow
          icon="pricetags-outline"
          title="Followed topics"
          description={topicsDescription}
          onPress={() => navigation.navigate('FollowedTopics')}
        />
      </ListCard>
      {notice && (
        <Notice tone="accent" icon="notifications-off-outline" {...notice}>
          {alerts.problem === 'permission_denied' ? (
            <TextButton label="Open phone settings" onPress={device.openSystemSettings} />
          ) : (
            <TextButton
              label="Try again"
              onPress={alerts.problem === 'update_failed' ? alerts.sendChange : alerts.enableAlerts}
            />
          )}
        </Notice>
      )}
    </Section>
  );
}

function useAlertsDescription(): string {
  const isEnabling = useAppStore('alerts', (state) => state.isEnabling);
  const { breakingAlerts, registration } = useAppStore('preferences', (state) => state);
  const isOnline = useAppStore('environment', (state) => state.isOnline);

  if (isEnabling) return 'Turning on…';
  if (breakingAlerts && registration !== 'confirmed')
    return isOnline ? 'Not started yet' : 'Starts when you’re back online';
  if (!breakingAlerts && registration === 'confirmed' && !isOnline) return 'Stops when you’re back online';
  return 'New orders with impact 4 or 5';
}

function useFollowedTopicsDescription(): string {
  const topicIds = useFollowedTopicIds();
  const allTopics = useAppStore('orders', (state) => state.topics);
  const labels = selectByIds(allTopics, topicIds).map((topic) => topic.label);

  if (topicIds.length === 0) return 'None yet, so alerts cover all topics';
  const canListAll = labels.length === topicIds.length && labels.length <= MAX_LISTED_TOPIC_COUNT;
  return canListAll ? labels.join(', ') : formatCount(topicIds.length, 'topic');
}
