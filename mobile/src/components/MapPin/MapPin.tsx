import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import type { LonLat } from '../../lib/types';
import { RADII } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon } from '../Icon';

type PinKind = 'home' | 'destination';

export function PinSymbol({ kind, size = 36 }: { kind: PinKind; size?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.pin, styles[kind], { width: size, height: size }]}>
      <Icon name={kind === 'home' ? 'home' : 'flag'} size={size / 2} color="onRoute" />
    </View>
  );
}

export function MapPin({ kind, coordinate }: { kind: PinKind; coordinate: LonLat }): ReactElement {
  const { map } = useServices();
  return (
    <map.Marker coordinate={coordinate}>
      <PinSymbol kind={kind} />
    </map.Marker>
  );
}

const useStyles = createThemedStyles(colors => ({
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: colors.routeCasing,
  },
  home: { backgroundColor: colors.textPrimary },
  destination: { backgroundColor: colors.outboundRoute },
}));
