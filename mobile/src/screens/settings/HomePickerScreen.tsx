import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { CurrentLocationButton, HomePointMap } from '../../components/HomePointPicker';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { useSettings } from '../../context/AppDataContext';
import { useHomePoint } from '../../hooks/useHomePoint';
import { getHomePoint } from '../../lib/geometry';
import type { ScreenProps } from '../../navigation/types';
import { RADII } from '../../theme/tokens';

export function HomePickerScreen({ navigation }: ScreenProps<'HomePicker'>): ReactElement {
  const { settings, updateSettings } = useSettings();
  const selection = useHomePoint(getHomePoint(settings));

  async function saveHomePoint(): Promise<void> {
    const [homeLon, homeLat] = selection.point ?? getHomePoint(settings);
    if (await updateSettings({ homeLon, homeLat })) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={
        <Header
          title="Home point"
          caption="Press and hold to move the pin"
          onBack={navigation.goBack}
        />
      }
      footer={<Button label="Save home point" onPress={saveHomePoint} />}>
      <ScreenScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <HomePointMap selection={selection} style={styles.map} />
        <CurrentLocationButton selection={selection} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 2 },
  map: { flexGrow: 1, minHeight: 220, borderRadius: RADII.sheet },
});
