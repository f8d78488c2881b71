import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { MapCanvas } from '../../components/MapCanvas';
import { MapPin } from '../../components/MapPin';
import { Text } from '../../components/Text';
import { useSettings } from '../../context/AppDataContext';
import { createHomeCamera } from '../../hooks/useHomePoint';
import { getHomePoint } from '../../lib/geometry';
import { RowButton, SettingRow } from './SettingRow';

export function HomePointCard({ onPress }: { onPress: () => void }): ReactElement {
  const { homeLon, homeLat } = useSettings().settings;
  const home = useMemo(() => getHomePoint({ homeLon, homeLat }), [homeLon, homeLat]);
  const camera = useMemo(() => createHomeCamera(home), [home]);
  return (
    <Card>
      <MapCanvas accessibilityLabel="Map of your home point" camera={camera} style={styles.map}>
        <MapPin kind="home" coordinate={home} />
      </MapCanvas>
      <RowButton aria-label="Change home point" onPress={onPress}>
        <SettingRow icon="home-outline" label="Home point">
          <Text variant="heading" color="onPrimaryContainer">
            Change
          </Text>
        </SettingRow>
      </RowButton>
    </Card>
  );
}

const styles = StyleSheet.create({ map: { height: 104 } });
