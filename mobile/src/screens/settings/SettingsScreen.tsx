import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import type { ScreenProps } from '../../navigation/types';
import { DeleteDataCard } from './DeleteDataCard';
import { HomePointCard } from './HomePointCard';
import { PreferencesCard } from './PreferencesCard';
import { WalkingCard } from './WalkingCard';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <Screen header={<Header title="Settings" onBack={navigation.goBack} />}>
      <ScreenScrollView contentContainerStyle={{ paddingBottom }}>
        <WalkingCard />
        <HomePointCard onPress={() => navigation.navigate('HomePicker')} />
        <PreferencesCard />
        <DeleteDataCard />
        <Text variant="caption" isCentered>
          your steps and walks stay on this phone{'\n'}street data © OpenStreetMap contributors
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
