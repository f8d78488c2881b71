import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Header } from '../../components/Header';
import { StatRow } from '../../components/StatRow';
import { STRATEGY_OPTIONS } from '../../components/StrategyPicker';
import { Text } from '../../components/Text';
import { useSettings } from '../../context/AppDataContext';
import { formatCount, formatDistance, formatDuration } from '../../lib/format';
import type { RouteLeg } from '../../lib/types';
import { estimateSteps } from '../../planning/target';
import { PHASE_STYLES } from '../../theme/phases';
import { RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { isAtHome, type StoredPlan } from './generatePlan';
import { describeIssues } from './planMessages';

function LegLabel({ leg }: { leg: RouteLeg }): ReactElement {
  const { colors } = useTheme();
  const { units } = useSettings().settings;
  const { name, color } = PHASE_STYLES[leg.phase];
  return (
    <View accessible style={styles.legLabel}>
      <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
      <Text variant="smallBody" color="textSecondary">
        {name}
      </Text>
      <Text variant="smallLabel" style={styles.distance}>
        {formatDistance(leg.distanceM, units)}
      </Text>
    </View>
  );
}

interface PlanDetailsProps {
  storedPlan: StoredPlan;
  onLoopToStart: () => void;
}

export function PlanDetails({ storedPlan, onLoopToStart }: PlanDetailsProps): ReactElement {
  const { settings } = useSettings();
  const { plan, legs } = storedPlan;
  const isAccepted = plan.issues.length === 0;
  // Streets can put home beyond the target when the straight line does not, as across a river.
  const isHomeTooFar =
    plan.issues.includes('too-long') && !isAtHome(plan.outbound.geometry[0], plan.home);

  return (
    <>
      <Header title="Your walk" caption={STRATEGY_OPTIONS[plan.strategy].label}>
        <Badge label={`${Math.round(plan.newStreetsPct)}% new streets`} />
      </Header>
      <StatRow
        style={styles.stats}
        stats={[
          { label: 'distance', value: formatDistance(plan.distanceM, settings.units) },
          { label: 'steps', value: formatCount(estimateSteps(plan.distanceM, settings.strideM)) },
          { label: 'time', value: formatDuration(legs[0].durationS + legs[1].durationS) },
          { label: 'overlap', value: `${Math.round(plan.overlapPct)}%`, isWarning: !isAccepted },
        ]}
      />
      <View style={styles.legend}>
        {legs.map(leg => (
          <LegLabel key={leg.phase} leg={leg} />
        ))}
      </View>
      {!isAccepted && (
        <Banner
          icon="alert-outline"
          title={isHomeTooFar ? 'Home is far.' : 'The closest match here.'}
          action={isHomeTooFar ? { label: 'Loop from here', onPress: onLoopToStart } : undefined}
          detail={describeIssues(storedPlan, settings)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stats: { marginHorizontal: -SPACING.sm },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl, rowGap: SPACING.xs },
  legLabel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  distance: { fontVariant: ['tabular-nums'] },
  swatch: { width: 18, height: 5, borderRadius: RADII.pill },
});
