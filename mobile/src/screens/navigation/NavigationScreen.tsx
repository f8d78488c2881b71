import { usePreventRemove } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button, ButtonRow } from '../../components/Button';
import { MapCredit } from '../../components/MapCredit';
import { Sheet } from '../../components/Sheet';
import { useWalkSession } from '../../context/AppDataContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { ScreenProps } from '../../navigation/types';
import { SPACING } from '../../theme/tokens';
import { ArrivalSheet } from './ArrivalSheet';
import { EndWalkDialog } from './EndWalkDialog';
import { InstructionBanner, PausedBanner } from './InstructionBanner';
import { MapControls } from './MapControls';
import { useWalkView } from './useWalkView';
import { type CameraMode, WalkMap } from './WalkMap';
import { WalkNotice } from './WalkNotice';
import { WalkProgress } from './WalkProgress';

/** Subscribes only to rare changes; each part that shows a live figure subscribes by itself. */
export function NavigationScreen({ navigation }: ScreenProps<'Navigation'>): ReactElement {
  const session = useWalkSession();
  const queryClient = useQueryClient();
  const top = useSafeAreaInsets().top + SPACING.xs;
  // Large text leaves no room for a second banner above the map.
  const isNoticeInSheet = useIsLargeText();
  const endedWalkId = useStore(session.store, state => state.endedWalkId);
  const isPaused = useWalkView(view => view.isPaused);
  const isArrivalShown = useWalkView(view => view.status === 'arrived' && !view.isPaused);
  const [cameraMode, setCameraMode] = useState<CameraMode>('follow');
  const [bannerHeight, setBannerHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  // A fitted route keeps its pins clear of the banner, the sheet and the buttons on the right.
  const margin = cameraMode === 'overview' ? SPACING.xxl : 0;

  usePreventRemove(endedWalkId === null, () => setIsConfirmingEnd(true));
  useEffect(() => {
    if (endedWalkId !== null) {
      queryClient.invalidateQueries({ queryKey: ['walks'] });
      navigation.replace('Summary', { walkId: endedWalkId, isReadOnly: false });
    }
  }, [endedWalkId, navigation, queryClient]);

  return (
    <View style={styles.screen}>
      <WalkMap
        cameraMode={cameraMode}
        padding={{
          top: top + bannerHeight + margin,
          right: 2 * margin,
          bottom: sheetHeight + margin,
          left: margin,
        }}
        onPan={() => setCameraMode('free')}
      />
      <MapCredit style={{ bottom: sheetHeight }} />
      <View style={[styles.overlay, { top, bottom: sheetHeight }]}>
        <View
          style={styles.banners}
          onLayout={event => setBannerHeight(event.nativeEvent.layout.height)}>
          {isPaused && <PausedBanner />}
          {!isPaused && !isArrivalShown && <InstructionBanner />}
          {!isNoticeInSheet && <WalkNotice />}
        </View>
        {!isArrivalShown && (
          <MapControls cameraMode={cameraMode} onCameraModeChange={setCameraMode} />
        )}
      </View>
      {isArrivalShown ? (
        <ArrivalSheet onHeightChange={setSheetHeight} />
      ) : (
        <Sheet
          maxHeight="52%"
          onHeightChange={setSheetHeight}
          footer={
            <ButtonRow>
              {isPaused ? (
                <Button icon="play" label="Resume" onPress={session.resume} />
              ) : (
                <Button variant="tonal" icon="pause" label="Pause" onPress={session.pause} />
              )}
              <Button
                variant="destructiveOutline"
                label="End walk"
                onPress={() => setIsConfirmingEnd(true)}
              />
            </ButtonRow>
          }>
          {isNoticeInSheet && <WalkNotice />}
          <WalkProgress />
        </Sheet>
      )}
      <EndWalkDialog
        isVisible={isConfirmingEnd}
        onConfirm={() => {
          setIsConfirmingEnd(false);
          session.endWalk();
        }}
        onCancel={() => setIsConfirmingEnd(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  overlay: {
    position: 'absolute',
    right: SPACING.md,
    left: SPACING.md,
    gap: SPACING.md,
    paddingBottom: SPACING.xl,
    pointerEvents: 'box-none',
  },
  banners: { gap: SPACING.sm },
});
