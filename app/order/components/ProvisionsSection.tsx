import { StyleSheet } from 'react-native';
import { AiMark } from '@/components/AiMark';
import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/ListCard';
import { Section } from '@/components/Section';
import { Touchable } from '@/components/Touchable';
import { hasCitation, type SourcedStatement, type SummaryStatement } from '../summaryStatements';
import { SectionMarker } from './SectionMarker';

interface Props {
  provisions: SummaryStatement[];
  onSelect(statement: SourcedStatement): void;
}

export function ProvisionsSection({ provisions, onSelect }: Props) {
  if (provisions.length === 0) return null;

  return (
    <Section title="Key provisions" caption={<AiMark />}>
      <ListCard>
        {provisions.map((provision, index) =>
          hasCitation(provision) ? (
            <Touchable key={index} accessibilityHint="Shows the source" onPress={() => onSelect(provision)}>
              <AppText style={styles.provision}>
                {provision.text}
                <SectionMarker citation={provision.citation} />
              </AppText>
            </Touchable>
          ) : (
            <AppText key={index} style={styles.provision}>
              {provision.text}
            </AppText>
          ),
        )}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ provision: { paddingVertical: 11 } });
