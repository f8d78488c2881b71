import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { Text } from '../../components/Text';
import { useSettings } from '../../context/AppDataContext';
import { countMissingSteps } from '../../history/statistics';
import { formatCount, formatDistance, formatQuantity } from '../../lib/format';
import type { Walk } from '../../lib/types';
import { SPACING } from '../../theme/tokens';

const MIN_REPORTED_NEW_DISTANCE_M = 20;

export function GoalCard({ walk }: { walk: Walk }): ReactElement {
  const { units } = useSettings().settings;
  const missingStepCount = countMissingSteps(walk);
  const isGoalMet = missingStepCount === 0;

  return (
    <Card accessible style={styles.card}>
      <IconDisc
        icon={isGoalMet ? 'check-bold' : 'shoe-print'}
        tone={isGoalMet ? 'positive' : 'neutral'}
      />
      <View style={styles.details}>
        <Text variant="heading">
          {formatCount(walk.endSteps ?? walk.startSteps)} of {formatCount(walk.dailyGoal)} steps
        </Text>
        {!isGoalMet && (
          <Text variant="caption">
            {formatQuantity(missingStepCount, 'step')} short of your goal
          </Text>
        )}
        <Text variant="caption">
          {walk.newDistanceM >= MIN_REPORTED_NEW_DISTANCE_M
            ? `${formatDistance(walk.newDistanceM, units)} of streets new to you`
            : 'no new streets this time'}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 14 },
  details: { flex: 1, gap: 2 },
});
