import { StyleSheet, View } from 'react-native';
import type { ImpactScore } from '@/api/types';
import { IMPACT_LEVELS, IMPACT_SCORES } from '@/utils/impactLevels';
import { AppText } from './AppText';
import { ImpactMeter } from './ImpactMeter';
import { ListCard } from './ListCard';
import { Row } from './Row';
import { Tag } from './Tag';

export function ImpactRubric({ currentScore }: { currentScore?: ImpactScore | null }) {
  return (
    <>
      <AppText>
        The score measures how far an order reaches, not whether it is good or bad. AI assigns it from this
        fixed scale. Asking agencies to report or coordinate doesn’t count as a policy change.
      </AppText>
      <ListCard>
        {IMPACT_SCORES.map((score) => (
          <View key={score} accessible style={styles.level}>
            <Row isSpaceBetween canWrap>
              <ImpactMeter score={score} size="large" />
              {score === currentScore && <Tag tone="brand" label="This order" />}
            </Row>
            <AppText variant="bodySmall" color="mutedText">
              {IMPACT_LEVELS[score].description}
            </AppText>
          </View>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({ level: { gap: 3, paddingVertical: 11 } });
