import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PhaseBadge } from '../../components/PhaseBadge';
import { StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';
import { useSettings } from '../../context/AppDataContext';
import { formatCount, formatDistance, formatTime } from '../../lib/format';
import type { RouteLeg } from '../../lib/types';
import { PHASE_STYLES } from '../../theme/phases';
import { RADII, SPACING } from '../../theme/tokens';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import { useWalkView } from './useWalkView';

function LegProgressBar({ leg }: { leg: RouteLeg }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const progressPct = useWalkView(({ phase, progressM }) => {
    if (phase === leg.phase) {
      return Math.min(100, Math.round((100 * progressM) / Math.max(leg.distanceM, 1)));
    }
    return phase > leg.phase ? 100 : 0;
  });
  const backgroundColor = colors[PHASE_STYLES[leg.phase].color];
  return (
    <View style={[styles.track, { flexGrow: leg.distanceM }]}>
      <View style={[styles.fill, { width: `${progressPct}%`, backgroundColor }]} />
    </View>
  );
}

export function WalkProgress(): ReactElement {
  const styles = useStyles();
  const { units } = useSettings().settings;
  const progress = useWalkView(view => ({
    legs: view.legs,
    phase: view.phase,
    arrivalTime: formatTime(Date.now() + view.remainingDurationS * 1000),
    phaseRemaining: formatDistance(view.phaseRemainingM, units),
    totalRemaining: formatDistance(view.totalRemainingM, units),
    walkSteps: view.walkSteps,
    stepsToGoal: view.stepsToGoal,
    areStepsCatchingUp: view.areStepsCatchingUp,
  }));

  return (
    <>
      <View style={styles.heading}>
        <PhaseBadge phase={progress.phase} />
        <Text variant="caption">
          {progress.areStepsCatchingUp
            ? 'steps are catching up'
            : `home by ${progress.arrivalTime}`}
        </Text>
      </View>
      <View style={styles.bars}>
        {progress.legs.map(leg => (
          <LegProgressBar key={leg.phase} leg={leg} />
        ))}
      </View>
      <StatRow
        style={styles.stats}
        stats={[
          { label: 'this phase', value: progress.phaseRemaining },
          { label: 'in total', value: progress.totalRemaining },
          { label: 'steps', value: formatCount(progress.walkSteps) },
          { label: 'to goal', value: formatCount(progress.stepsToGoal) },
        ]}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  bars: { flexDirection: 'row', gap: SPACING.xs, marginTop: -2 },
  track: { flexBasis: 0, height: 6, borderRadius: RADII.pill, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: RADII.pill },
  stats: { marginHorizontal: -SPACING.sm },
}));
