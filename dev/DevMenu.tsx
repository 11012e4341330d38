import { useState } from 'react';
import { Modal, ScrollView, StyleSheet, Text } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Touchable } from '@/components/Touchable';
import { COLUMN_STYLE } from '@/theme/metrics';
import { lightTheme } from '@/theme/theme';
import { type DevSettings, MENU_OPTIONS } from './devSettings';

interface Props {
  settings: DevSettings;
  onChange(settings: DevSettings): void;
  onOpenAlert(): void;
}

const TAB_LENGTH = 84;
const TAB_THICKNESS = 14;

export function DevMenu({ settings, onChange, onOpenAlert }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const isLive = process.env.EXPO_PUBLIC_DATA_SOURCE === 'live' && settings.scenario === 'server';
  const label = isLive ? 'Live preview' : 'Sample data';

  function openAlert() {
    setIsOpen(false);
    onOpenAlert();
  }

  return (
    <>
      <Touchable
        testID="dev-menu"
        aria-label={`${label}: developer menu`}
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <Text allowFontScaling={false} style={styles.tabLabel}>
          {label}
        </Text>
      </Touchable>
      <Modal
        visible={isOpen}
        animationType="slide"
        presentationStyle="pageSheet"
        onRequestClose={() => setIsOpen(false)}
      >
        <ScrollView style={styles.menu} contentContainerStyle={styles.content}>
          <AppText variant="screenTitle">Developer menu</AppText>
          {Object.entries(MENU_OPTIONS).map(([name, options]) => (
            <Section key={name} title={name}>
              <Row canWrap>
                {options.map((option) => (
                  <Chip
                    key={option}
                    role="radio"
                    label={option}
                    isSelected={settings[name as keyof DevSettings] === option}
                    onPress={() => onChange({ ...settings, [name]: option })}
                  />
                ))}
              </Row>
            </Section>
          ))}
          <Button variant="secondary" label="Tap an alert for the newest order" onPress={openAlert} />
          <Button label="Done" onPress={() => setIsOpen(false)} />
        </ScrollView>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  // Lies in the right gutter, where it covers no content.
  tab: {
    position: 'absolute',
    top: '58%',
    right: 0,
    width: TAB_THICKNESS,
    height: TAB_LENGTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 5,
    borderBottomLeftRadius: 5,
    backgroundColor: lightTheme.colors.mutedText,
  },
  tabLabel: {
    width: TAB_LENGTH,
    textAlign: 'center',
    fontSize: 10,
    fontWeight: '700',
    color: lightTheme.colors.surface,
    transform: [{ rotate: '-90deg' }],
  },
  menu: { backgroundColor: lightTheme.colors.screen },
  content: { ...COLUMN_STYLE, gap: 14, paddingVertical: 48 },
});
