import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { MapCredit } from '../../components/MapCredit';
import { MapPin } from '../../components/MapPin';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { useSettings } from '../../context/AppDataContext';
import { formatTotals } from '../../history/statistics';
import { getHomePoint } from '../../lib/geometry';
import type { ScreenProps } from '../../navigation/types';
import { MIN_TOUCH_TARGET, SPACING } from '../../theme/tokens';
import { useHistoryFigures, useStreetMap } from './historyQueries';
import { LoadErrorState, LoadingState } from './LoadStates';
import { StreetMap } from './StreetMap';

const TITLE = 'Your streets';

export function CoverageMapScreen({ navigation }: ScreenProps<'CoverageMap'>): ReactElement {
  const { settings } = useSettings();
  const { data: lines, isError, refetch } = useStreetMap();
  const { data: figures } = useHistoryFigures();
  const [sheetHeight, setSheetHeight] = useState(0);
  const [isPanned, setIsPanned] = useState(false);
  const top = useSafeAreaInsets().top + SPACING.sm;

  if (!lines) {
    return (
      <Screen header={<Header title={TITLE} onBack={navigation.goBack} />}>
        {isError ? (
          <LoadErrorState title="Your map did not load" onRetry={refetch} />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }

  const padding = {
    top: top + MIN_TOUCH_TARGET,
    right: SPACING.xxl,
    bottom: sheetHeight + SPACING.xxl,
    left: SPACING.xxl,
  };
  return (
    <View style={styles.screen}>
      <StreetMap
        lines={lines}
        lineWidth={3.5}
        padding={padding}
        isInteractive
        isPanned={isPanned}
        onPan={() => setIsPanned(true)}
        style={StyleSheet.absoluteFill}>
        <MapPin kind="home" coordinate={getHomePoint(settings)} />
      </StreetMap>
      <View style={[styles.controls, { top }]}>
        <IconButton
          icon="arrow-left"
          accessibilityLabel="Back"
          isFloating
          onPress={navigation.goBack}
        />
        {isPanned && (
          <IconButton
            icon="fit-to-screen-outline"
            accessibilityLabel="Recentre the map"
            isFloating
            onPress={() => setIsPanned(false)}
          />
        )}
      </View>
      <MapCredit style={{ bottom: sheetHeight }} />
      <Sheet onHeightChange={setSheetHeight}>
        <Header title={TITLE} caption={figures && formatTotals(figures, settings.units)} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: {
    position: 'absolute',
    right: SPACING.screen,
    left: SPACING.screen,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
