import { Fragment } from 'react';
import { Text } from 'react-native';
import { AppText } from '@/components/AppText';
import { Section } from '@/components/Section';
import { hasCitation, type SourcedStatement, type SummaryStatement } from '../summaryStatements';
import { SectionMarker } from './SectionMarker';

interface Props {
  sentences: SummaryStatement[];
  onSelect(statement: SourcedStatement): void;
}

export function SummarySection({ sentences, onSelect }: Props) {
  return (
    <Section
      title="In plain language"
      caption={sentences.some(hasCitation) ? 'Tap a sentence to check it' : undefined}
    >
      <AppText variant="reading">
        {sentences.map((sentence, index) => (
          <Fragment key={index}>
            {index > 0 && ' '}
            {hasCitation(sentence) ? (
              <Text accessibilityRole="link" onPress={() => onSelect(sentence)}>
                {sentence.text}
                <SectionMarker citation={sentence.citation} />
              </Text>
            ) : (
              sentence.text
            )}
          </Fragment>
        ))}
      </AppText>
    </Section>
  );
}
