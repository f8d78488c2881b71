import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { MapCanvas } from '../../components/MapCanvas';
import { MapCredit } from '../../components/MapCredit';
import { MapPin } from '../../components/MapPin';
import { RouteLine } from '../../components/RouteLine';
import { StatRow } from '../../components/StatRow';
import { useSettings } from '../../context/AppDataContext';
import type { MapCamera } from '../../device/map';
import { countWalkSteps } from '../../history/statistics';
import { formatCount, formatDistance, formatDuration } from '../../lib/format';
import { getDestination, getHomePoint, measureLengthM } from '../../lib/geometry';
import type { LonLat } from '../../lib/types';
import { PHASE_STYLES } from '../../theme/phases';
import { SPACING } from '../../theme/tokens';
import { RouteLegend } from './RouteLegend';
import type { WalkSummary } from './summaryQueries';

const MAP_PADDING = { top: 28, right: 28, bottom: 42, left: 28 };
/** Below this share of the planned length, the legend explains the dimmed lines. */
const FULLY_WALKED_RATIO = 0.95;

function sumLengthsM(lines: LonLat[][]): number {
  return lines.reduce((totalM, line) => totalM + measureLengthM(line), 0);
}

export function RouteCard({
  summary: { walk, legs, paths },
}: {
  summary: WalkSummary;
}): ReactElement {
  const { units } = useSettings().settings;
  const { camera, isPartlyWalked } = useMemo(() => {
    const plannedLines = legs.map(leg => leg.geometry);
    const walkedLines = paths.map(path => path.coordinates);
    return {
      camera: {
        kind: 'fit',
        coordinates: [...plannedLines, ...walkedLines].flat(),
      } satisfies MapCamera,
      isPartlyWalked: sumLengthsM(walkedLines) < FULLY_WALKED_RATIO * sumLengthsM(plannedLines),
    };
  }, [legs, paths]);

  return (
    <Card style={styles.card}>
      <View style={styles.mapFrame}>
        <MapCanvas
          accessibilityLabel={`Map of the outbound and return routes, ${isPartlyWalked ? 'partly' : 'fully'} walked`}
          camera={camera}
          padding={MAP_PADDING}
          style={StyleSheet.absoluteFill}>
          {legs.map(leg => (
            <RouteLine
              key={leg.id}
              coordinates={leg.geometry}
              color={PHASE_STYLES[leg.phase].color}
              width={4}
              isDimmed
            />
          ))}
          {paths.map((path, index) => (
            <RouteLine
              key={index}
              coordinates={path.coordinates}
              color={PHASE_STYLES[path.phase].color}
              width={4}
            />
          ))}
          <MapPin kind="destination" coordinate={getDestination(walk)} />
          <MapPin kind="home" coordinate={getHomePoint(walk)} />
        </MapCanvas>
        <MapCredit />
      </View>
      <RouteLegend hasUnwalkedPart={isPartlyWalked} />
      <StatRow
        style={styles.stats}
        stats={[
          { value: formatDistance(walk.actualDistanceM, units), label: 'distance' },
          { value: formatDuration(walk.durationS), label: 'duration' },
          { value: formatCount(countWalkSteps(walk)), label: 'steps' },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The map takes whatever height the other cards leave on the screen.
  card: { flexGrow: 1 },
  mapFrame: { flexGrow: 1, minHeight: 210, pointerEvents: 'none' },
  stats: { paddingTop: SPACING.md, paddingBottom: SPACING.lg },
});
