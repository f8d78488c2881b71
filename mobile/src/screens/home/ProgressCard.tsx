import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ProgressRing } from '../../components/ProgressRing';
import { Spinner } from '../../components/Spinner';
import { type Stat, StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';
import { Title } from '../../components/Title';
import { useSettings } from '../../context/AppDataContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatCount, formatDistance, formatDuration, MISSING_VALUE } from '../../lib/format';
import type { Settings } from '../../lib/types';
import { estimateDistanceM, estimateDurationS, getRemainingSteps } from '../../planning/target';
import { SPACING } from '../../theme/tokens';
import { Confetti } from './Confetti';

const RING_SIZES = { compact: 180, regular: 206, largeText: 256 };

function listRemainingStats(remainingSteps: number | null, settings: Settings): Stat[] {
  const labels = ['steps to go', 'distance', 'time'];
  if (remainingSteps === null) {
    return labels.map(label => ({ label, value: MISSING_VALUE }));
  }
  const distanceM = estimateDistanceM(remainingSteps, settings.strideM);
  const values = [
    formatCount(remainingSteps),
    formatDistance(distanceM, settings.units),
    formatDuration(estimateDurationS(distanceM)),
  ];
  return labels.map((label, index) => ({ label, value: values[index] }));
}

interface ProgressCardProps {
  /** Null when it is unknown. */
  stepCount: number | null;
  isLoading: boolean;
  isCompact: boolean;
}

export function ProgressCard({ stepCount, isLoading, isCompact }: ProgressCardProps): ReactElement {
  const { settings } = useSettings();
  const { dailyGoal } = settings;
  const ringSize = useIsLargeText()
    ? RING_SIZES.largeText
    : RING_SIZES[isCompact ? 'compact' : 'regular'];
  const isNarrowRing = ringSize !== RING_SIZES.regular;
  const remainingSteps = stepCount === null ? null : getRemainingSteps(dailyGoal, stepCount);
  const countText = stepCount === null ? MISSING_VALUE : formatCount(stepCount);
  const goalText = `of ${formatCount(dailyGoal)} steps`;
  const extraSteps = (stepCount ?? 0) - dailyGoal;

  return (
    <Card style={isCompact ? styles.compactCard : styles.card}>
      <View style={styles.centered}>
        {remainingSteps === 0 && <Confetti radius={ringSize / 2} />}
        <ProgressRing
          progress={(stepCount ?? 0) / dailyGoal}
          size={ringSize}
          strokeWidth={isCompact ? 14 : 18}
          accessibilityLabel="Steps today"
          accessibilityValue={stepCount === null ? 'Not available' : `${countText} ${goalText}`}>
          {isLoading ? (
            <View style={styles.spinner}>
              <Spinner />
            </View>
          ) : (
            <Text variant="display" style={isNarrowRing && styles.smallCount}>
              {countText}
            </Text>
          )}
          <Text variant="caption">{goalText}</Text>
        </ProgressRing>
      </View>
      {remainingSteps === 0 ? (
        <View style={styles.centered}>
          <Title isCentered>Goal reached</Title>
          {extraSteps > 0 && <Badge label={`${formatCount(extraSteps)} over your goal`} />}
        </View>
      ) : (
        <StatRow stats={listRemainingStats(remainingSteps, settings)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 26, paddingTop: 28, paddingBottom: 20 },
  compactCard: { gap: SPACING.md, paddingVertical: 14 },
  smallCount: { fontSize: 36, lineHeight: 44, letterSpacing: -1.4 },
  centered: { alignItems: 'center', gap: SPACING.sm },
  spinner: { height: 52, justifyContent: 'center' },
});
