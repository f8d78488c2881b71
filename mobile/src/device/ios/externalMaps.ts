import { Linking } from 'react-native';
import type { ExternalMaps } from '../types';

const COORDINATE_DECIMALS = 6;

export const externalMaps: ExternalMaps = {
  openWalkingDirections([lon, lat]) {
    const destination = [lat, lon].map(value => value.toFixed(COORDINATE_DECIMALS)).join(',');
    return Linking.openURL(`https://maps.apple.com/?daddr=${destination}&dirflg=w`);
  },
};
