import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/ListCard';
import { ScreenTitle } from '@/components/ScreenTitle';
import { ScrollColumn } from '@/components/ScrollColumn';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { AppNavigation } from '@/navigation/types';
import { useAppStore, useServices } from '@/store/AppContext';
import { ABOUT_PAGE_IDS, ABOUT_PAGES } from '../aboutPages';
import { AlertsSection } from '../components/AlertsSection';
import { NavigationRow } from '../components/NavigationRow';
import { StorageSection } from '../components/StorageSection';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen() {
  const { device } = useServices();
  const navigation = useNavigation<AppNavigation>();
  const { appearance, updatePreferences } = useAppStore('preferences', (state) => state);

  return (
    <ScrollColumn>
      <ScreenTitle title="Settings" />
      <AlertsSection />
      <Section title="Appearance">
        <SegmentedControl
          role="radio"
          segments={APPEARANCE_OPTIONS.map(({ value, label }) => ({
            label,
            isSelected: value === appearance,
            onPress: () => updatePreferences({ appearance: value }),
          }))}
        />
      </Section>
      <Section title="About">
        <ListCard>
          {ABOUT_PAGE_IDS.map((pageId) => (
            <NavigationRow
              key={pageId}
              {...ABOUT_PAGES[pageId]}
              onPress={() => navigation.navigate('About', { pageId })}
            />
          ))}
        </ListCard>
      </Section>
      <StorageSection />
      <AppText variant="caption" color="mutedText" style={styles.footer}>
        {ABOUT_PAGES.independence.lead} For information and education only.
      </AppText>
      <AppText variant="metadata" color="mutedText" style={styles.footer}>
        Version {device.appVersion}
      </AppText>
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({ footer: { paddingHorizontal: 12, textAlign: 'center' } });
