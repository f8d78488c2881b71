import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { usePreferences } from '../../context/AppDataContext';
import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { getDestination, getHomePoint } from '../../lib/geometry';
import { SPACING } from '../../theme/tokens';
import { selectHighlightedPhase, useWalkView } from './useWalkView';
import type { CameraMode } from './WalkMap';

function MuteButton(): ReactElement {
  const { speech } = useServices();
  const { preferences, updatePreferences } = usePreferences();
  const showMessage = useSnackbar();
  const { isSpeechEnabled } = preferences;

  function toggleSpeech(): void {
    updatePreferences({ isSpeechEnabled: !isSpeechEnabled });
    speech.stop().catch(() => showMessage('Longway will be quiet after this direction.'));
  }

  return (
    <IconButton
      icon={isSpeechEnabled ? 'volume-high' : 'volume-off'}
      accessibilityLabel={isSpeechEnabled ? 'Mute directions' : 'Unmute directions'}
      isFloating
      onPress={toggleSpeech}
    />
  );
}

function AppleMapsButton(): ReactElement {
  const { externalMaps } = useServices();
  const showMessage = useSnackbar();
  const walk = useWalkView(view => view.walk);
  const isOutbound = useWalkView(selectHighlightedPhase) === 1;
  const [isConfirming, setIsConfirming] = useState(false);

  function openAppleMaps(): void {
    setIsConfirming(false);
    externalMaps
      .openWalkingDirections(isOutbound ? getDestination(walk) : getHomePoint(walk))
      .catch(() => showMessage('Apple Maps did not open. Check that it is installed.'));
  }

  return (
    <>
      <IconButton
        icon="map-outline"
        accessibilityLabel="Open in Apple Maps"
        isFloating
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        title="Open in Apple Maps"
        message={`Apple Maps picks its own way ${isOutbound ? 'to your destination' : 'home'}, which may be shorter. Your walk carries on when you come back.`}
        confirmLabel="Open Maps"
        cancelLabel="Stay here"
        onConfirm={openAppleMaps}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

interface MapControlsProps {
  cameraMode: CameraMode;
  onCameraModeChange: (cameraMode: CameraMode) => void;
}

export function MapControls({ cameraMode, onCameraModeChange }: MapControlsProps): ReactElement {
  // Large text leaves too little height between the banner and the sheet for a column.
  const isInRow = useIsLargeText();
  const isFollowing = cameraMode === 'follow';
  return (
    <View style={[styles.controls, isInRow && styles.row]}>
      <MuteButton />
      <AppleMapsButton />
      <IconButton
        icon={isFollowing ? 'arrow-expand-all' : 'crosshairs-gps'}
        accessibilityLabel={isFollowing ? 'Show the whole route' : 'Recentre'}
        isFloating
        isProminent={!isFollowing}
        onPress={() => onCameraModeChange(isFollowing ? 'overview' : 'follow')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { alignSelf: 'flex-end', gap: 10, paddingRight: SPACING.xs, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', gap: SPACING.xs, paddingRight: 0 },
});
