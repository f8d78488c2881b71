import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import type { HomePointSelection } from '../../hooks/useHomePoint';
import { useOpenSettings } from '../../hooks/useOpenSettings';
import { LOCATION_MESSAGES } from '../../lib/permissionMessages';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { MapCanvas } from '../MapCanvas';
import { MapPin } from '../MapPin';

const MANUAL_FALLBACK = 'Press and hold the map instead.';

interface HomePointProps {
  selection: HomePointSelection;
}

export function HomePointMap({
  selection: { point, camera, selectPoint },
  style,
}: HomePointProps & { style: StyleProp<ViewStyle> }): ReactElement {
  return (
    <MapCanvas
      accessibilityLabel={point ? 'Map with your home pin' : 'Map with no home pin yet'}
      camera={camera}
      isInteractive
      onLongPress={selectPoint}
      style={style}>
      {point && <MapPin kind="home" coordinate={point} />}
    </MapCanvas>
  );
}

export function CurrentLocationButton({
  selection: { status, selectCurrentLocation },
}: HomePointProps): ReactElement {
  const openSettings = useOpenSettings(useServices().location);
  return (
    <>
      {status === 'no-fix' && (
        <Banner icon="crosshairs-question" title="No GPS signal." detail={MANUAL_FALLBACK} />
      )}
      {(status === 'denied' || status === 'approximate') && (
        <Banner
          icon="crosshairs-off"
          title={LOCATION_MESSAGES[status].title}
          detail={MANUAL_FALLBACK}
          action={{ label: 'Settings', onPress: openSettings }}
        />
      )}
      <Button
        variant="tonal"
        icon="crosshairs-gps"
        label={status === 'locating' ? 'Finding you…' : 'Use my current location'}
        isLoading={status === 'locating'}
        onPress={selectCurrentLocation}
      />
    </>
  );
}
