import { Fragment, memo, type ReactElement, useMemo } from 'react';
import { MapPin } from '../../components/MapPin';
import { PositionMarker } from '../../components/PositionMarker';
import { RouteLine } from '../../components/RouteLine';
import { useServices } from '../../context/ServicesContext';
import { createRuler, getDestination, getHomePoint } from '../../lib/geometry';
import type { RouteLeg } from '../../lib/types';
import { PHASE_STYLES } from '../../theme/phases';
import { useTheme } from '../../theme/useTheme';
import { selectHighlightedPhase, useWalkView } from './useWalkView';

const LINE_WIDTH = 7;
/** The grey line is redrawn once per this distance; the position marker covers the difference. */
const WALKED_LINE_STEP_M = 10;

function WalkedLine({ leg: { geometry, phase } }: { leg: RouteLeg }): ReactElement | null {
  const { map } = useServices();
  const { colors } = useTheme();
  const walkedM = useWalkView(view =>
    view.phase === phase ? Math.round(view.progressM / WALKED_LINE_STEP_M) * WALKED_LINE_STEP_M : 0,
  );
  const coordinates = useMemo(
    () => createRuler(geometry[0]).lineSliceAlong(0, walkedM, geometry),
    [geometry, walkedM],
  );
  return walkedM > 0 ? (
    <map.Line coordinates={coordinates} color={colors.walkedRoute} width={LINE_WIDTH} />
  ) : null;
}

function WalkerPosition(): ReactElement | null {
  // On arrival the marker would cover the destination's flag.
  const position = useWalkView(view => (view.status === 'arrived' ? null : view.position));
  const phase = useWalkView(view => view.phase);
  return position && <PositionMarker coordinate={position} phase={phase} />;
}

/** The lines and markers of the active walk. A fix re-renders only the position marker. */
export const WalkLayers = memo(function WalkLayerGroup() {
  const { walk, legs, phase } = useWalkView(view => ({
    walk: view.walk,
    legs: view.legs,
    phase: selectHighlightedPhase(view),
  }));
  const [activeLeg, otherLeg] = phase === 1 ? legs : [legs[1], legs[0]];
  // The line that changed last is on top, so a changed leg remounts all lines in drawing order.
  const linesKey = `${phase}:${activeLeg.distanceM}`;

  return (
    <>
      <Fragment key={linesKey}>
        <RouteLine
          coordinates={otherLeg.geometry}
          color={PHASE_STYLES[otherLeg.phase].color}
          width={LINE_WIDTH}
          isDimmed
        />
        <RouteLine
          coordinates={activeLeg.geometry}
          color={PHASE_STYLES[phase].color}
          width={LINE_WIDTH}
        />
        <WalkedLine leg={activeLeg} />
      </Fragment>
      <MapPin kind="home" coordinate={getHomePoint(walk)} />
      <MapPin kind="destination" coordinate={getDestination(walk)} />
      <WalkerPosition />
    </>
  );
});
