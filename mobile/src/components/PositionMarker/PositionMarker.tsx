import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import type { LonLat, Phase } from '../../lib/types';
import { applyOpacity } from '../../theme/palettes';
import { PHASE_STYLES } from '../../theme/phases';
import { RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface PositionMarkerProps {
  coordinate: LonLat;
  phase?: Phase;
}

export function PositionMarker({ coordinate, phase = 1 }: PositionMarkerProps): ReactElement {
  const { map } = useServices();
  const { colors } = useTheme();
  const color = colors[PHASE_STYLES[phase].color];
  return (
    <map.Marker coordinate={coordinate}>
      <View style={[styles.halo, { backgroundColor: applyOpacity(color, 0.2) }]}>
        <View style={[styles.dot, { backgroundColor: color, borderColor: colors.white }]} />
      </View>
    </map.Marker>
  );
}

const styles = StyleSheet.create({
  halo: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  dot: { width: 24, height: 24, borderWidth: 4, borderRadius: RADII.pill },
});
