import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useOpenSettings } from '../../hooks/useOpenSettings';
import { formatTime } from '../../lib/format';
import { STEP_ACCESS_MESSAGE } from '../../lib/permissionMessages';
import type { TodaySteps } from './useTodaySteps';

export function StepsBanner({ todaySteps }: { todaySteps: TodaySteps }): ReactElement | null {
  const { reading, readAtMs, isError, refresh } = todaySteps;
  const { steps } = useServices();
  const showMessage = useSnackbar();
  const openSettings = useOpenSettings(steps);

  function requestAccess(): void {
    steps
      .requestPermission()
      .then(refresh, () => showMessage('Apple Health did not respond. Try again.'));
  }

  if (reading?.permission === 'undetermined') {
    return (
      <Banner
        icon="shoe-print"
        title={STEP_ACCESS_MESSAGE.title}
        action={{ label: 'Grant access', onPress: requestAccess }}
      />
    );
  }
  if (reading?.permission === 'denied') {
    return (
      <Banner
        icon="shoe-print"
        {...STEP_ACCESS_MESSAGE}
        action={{ label: 'Grant access', onPress: openSettings }}
      />
    );
  }
  if (isError) {
    return (
      <Banner
        icon="clock-alert-outline"
        title={reading ? `Steps as of ${formatTime(readAtMs)}.` : 'Your steps didn’t load.'}
        detail="Apple Health isn’t answering."
        action={{ label: 'Refresh', onPress: refresh }}
      />
    );
  }
  return null;
}
