import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MapCanvas } from '../../components/MapCanvas';
import { MapCredit } from '../../components/MapCredit';
import { MapPin } from '../../components/MapPin';
import { RouteLine } from '../../components/RouteLine';
import { useSettings } from '../../context/AppDataContext';
import type { MapCamera } from '../../device/map';
import { createHomeCamera } from '../../hooks/useHomePoint';
import { getHomePoint } from '../../lib/geometry';
import { MIN_TOUCH_TARGET, SPACING } from '../../theme/tokens';
import type { StoredPlan } from './generatePlan';

interface PlanMapProps {
  storedPlan: StoredPlan | null;
  isDimmed: boolean;
  sheetHeight: number;
}

export function PlanMap({ storedPlan, isDimmed, sheetHeight }: PlanMapProps): ReactElement {
  const { settings } = useSettings();
  const insets = useSafeAreaInsets();
  const plan = storedPlan?.plan;
  const camera = useMemo<MapCamera>(
    () =>
      plan
        ? {
            kind: 'fit',
            coordinates: [...plan.outbound.geometry, ...plan.inbound.geometry, plan.home],
          }
        : createHomeCamera(getHomePoint(settings)),
    [plan, settings],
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
        accessibilityLabel={plan ? 'Map of the way out and the way home' : 'Map around home'}
        camera={camera}
        padding={padding}
        isInteractive
        style={StyleSheet.absoluteFill}>
        {plan && (
          <>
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
            <MapPin kind="destination" coordinate={plan.destination} />
          </>
        )}
        <MapPin kind="home" coordinate={plan?.home ?? getHomePoint(settings)} />
      </MapCanvas>
      {plan && <MapCredit style={{ bottom: sheetHeight }} />}
    </>
  );
}
