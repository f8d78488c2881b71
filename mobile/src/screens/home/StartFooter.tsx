import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Text } from '../../components/Text';
import { useServices } from '../../context/ServicesContext';
import { useOpenSettings } from '../../hooks/useOpenSettings';
import { LOCATION_MESSAGES } from '../../lib/permissionMessages';
import { canStartWalk, MIN_WALK_STEPS } from '../../planning/target';
import { useStartCheck } from './useStartCheck';

function describeAvailability(remainingSteps: number | null, isLoading: boolean): string {
  if (remainingSteps === null) {
    return isLoading ? 'counting your steps' : 'pull down to check again';
  }
  if (remainingSteps === 0) {
    return 'a new walk waits tomorrow';
  }
  return canStartWalk(remainingSteps)
    ? 'out one way, home another'
    : `a walk needs at least ${MIN_WALK_STEPS} steps to go`;
}

interface StartFooterProps {
  /** Null when today's steps are unknown. */
  remainingSteps: number | null;
  isLoading: boolean;
  onStart: (targetSteps: number) => void;
}

export function StartFooter({
  remainingSteps,
  isLoading,
  onStart,
}: StartFooterProps): ReactElement {
  const openSettings = useOpenSettings(useServices().location);
  const { blocker, clearBlocker, checkCanStart } = useStartCheck();
  const targetSteps = remainingSteps ?? 0;
  const locationProblem = blocker === 'approximate' ? 'approximate' : 'denied';

  return (
    <>
      {blocker === 'offline' && (
        <Banner icon="wifi-off" title="Needs a connection to plan a route" />
      )}
      <Button
        label="Start Dynamic Walk"
        icon="walk"
        isDisabled={!canStartWalk(targetSteps)}
        onPress={async () => (await checkCanStart()) && onStart(targetSteps)}
      />
      <Text variant="caption" isCentered>
        {describeAvailability(remainingSteps, isLoading)}
      </Text>
      <Dialog
        isVisible={blocker === locationProblem}
        title="Turn on location"
        message={`Longway needs to know where you are to guide you. ${LOCATION_MESSAGES[locationProblem].detail}`}
        confirmLabel="Open Settings"
        cancelLabel="Not now"
        onConfirm={() => {
          clearBlocker();
          openSettings();
        }}
        onCancel={clearBlocker}
      />
    </>
  );
}
