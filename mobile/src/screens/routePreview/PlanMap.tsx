import { Fragment, type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MapCanvas } from '../../components/MapCanvas';
import { MapCredit } from '../../components/MapCredit';
import { MapPin } from '../../components/MapPin';
import { PositionMarker } from '../../components/PositionMarker';
import { RouteLine } from '../../components/RouteLine';
import { useSettings } from '../../context/AppDataContext';
import { useServices } from '../../context/ServicesContext';
import type { MapCamera } from '../../device/map';
import { createHomeCamera } from '../../hooks/useHomePoint';
import { getHomePoint } from '../../lib/geometry';
import { MIN_TOUCH_TARGET, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { isAtHome, type PlanProblem, type StoredPlan } from './generatePlan';

/** The outbound line hides the return line where they share a street, so a stripe marks it. */
const SHARED_STREET_STRIPE_WIDTH = 2;

interface PlanMapProps {
  storedPlan: StoredPlan | null;
  problem: PlanProblem | null;
  isDimmed: boolean;
  sheetHeight: number;
}

export function PlanMap({
  storedPlan,
  problem,
  isDimmed,
  sheetHeight,
}: PlanMapProps): ReactElement {
  const { settings } = useSettings();
  const { map } = useServices();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const plan = storedPlan?.plan;
  const home = plan?.home ?? getHomePoint(settings);
  const start =
    plan?.outbound.geometry[0] ?? (problem && 'start' in problem ? problem.start : null);
  const camera = useMemo<MapCamera>(
    () =>
      plan
        ? {
            kind: 'fit',
            coordinates: [...plan.outbound.geometry, ...plan.inbound.geometry, plan.home],
          }
        : createHomeCamera(start ?? getHomePoint(settings)),
    [plan, start, settings],
  );
  const padding = {
    top: insets.top + SPACING.sm + MIN_TOUCH_TARGET + SPACING.lg,
    right: SPACING.xxl,
    bottom: sheetHeight + 44,
    left: SPACING.xxl,
  };

  return (
    <>
      <MapCanvas
        accessibilityLabel={
          plan ? 'Map of the way out and the way home' : 'Map of where the walk would start'
        }
        camera={camera}
        padding={padding}
        isInteractive
        style={StyleSheet.absoluteFill}>
        {plan && (
          <Fragment key={`${storedPlan.walk.id}:${isDimmed}`}>
            <RouteLine
              coordinates={plan.inbound.geometry}
              color="returnRoute"
              isDimmed={isDimmed}
            />
            <RouteLine
              coordinates={plan.outbound.geometry}
              color="outboundRoute"
              isDimmed={isDimmed}
            />
            {plan.issues.includes('high-overlap') && !isDimmed && (
              <map.Line
                coordinates={plan.inbound.geometry}
                color={colors.returnRoute}
                width={SHARED_STREET_STRIPE_WIDTH}
              />
            )}
            <MapPin kind="destination" coordinate={plan.destination} />
          </Fragment>
        )}
        <MapPin kind="home" coordinate={home} />
        {start && !isAtHome(start, home) && <PositionMarker coordinate={start} />}
      </MapCanvas>
      {plan && <MapCredit style={{ bottom: sheetHeight }} />}
    </>
  );
}
