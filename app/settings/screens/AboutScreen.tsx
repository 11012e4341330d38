import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ImpactRubric } from '@/components/ImpactRubric';
import { ScrollColumn } from '@/components/ScrollColumn';
import { Section } from '@/components/Section';
import { useOpenLink } from '@/hooks/useOpenLink';
import type { ScreenProps } from '@/navigation/types';
import { ABOUT_PAGES } from '../aboutPages';

const FEDERAL_REGISTER_URL = 'https://www.federalregister.gov/presidential-documents/executive-orders';

export function AboutScreen({ route }: ScreenProps<'About'>) {
  const openLink = useOpenLink();
  const { pageId } = route.params;
  const { icon, lead, sections } = ABOUT_PAGES[pageId];

  return (
    // Focusable, so that a page without controls can be scrolled with a keyboard.
    <ScrollColumn tabIndex={0}>
      <Card>
        <Icon name={icon} size={26} color="brand" />
        <AppText variant="button">{lead}</AppText>
      </Card>
      {sections.map(({ title, text }) => (
        <Section key={title} title={title}>
          <AppText>{text}</AppText>
        </Section>
      ))}
      {pageId === 'method' && (
        <Section title="Impact scores">
          <ImpactRubric />
        </Section>
      )}
      {pageId === 'dataSource' && (
        <Button
          variant="secondary"
          icon="open-outline"
          label="Visit federalregister.gov"
          onPress={() => openLink(FEDERAL_REGISTER_URL)}
        />
      )}
    </ScrollColumn>
  );
}
