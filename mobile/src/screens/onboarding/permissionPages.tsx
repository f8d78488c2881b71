import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useServices } from '../../context/ServicesContext';
import { useOpenSettings } from '../../hooks/useOpenSettings';
import { LOCATION_MESSAGES, STEP_ACCESS_MESSAGE } from '../../lib/permissionMessages';
import { LocationIllustration, StepsIllustration } from './illustrations';
import { OnboardingPage, type Pager } from './OnboardingPage';
import { usePermissionRequest } from './usePermissionRequest';

export function StepAccessPage({ pager }: { pager: Pager }): ReactElement {
  const { steps } = useServices();
  const openSettings = useOpenSettings(steps);
  const {
    permission = 'undetermined',
    isRequesting,
    requestPermission,
  } = usePermissionRequest('steps', steps, pager.showNextPage);
  const isUndecided = permission === 'undetermined';

  return (
    <OnboardingPage
      pager={pager}
      illustration={<StepsIllustration />}
      title="Every step counts"
      body="Longway reads today’s steps from Apple Health to size your walk. They never leave this phone."
      action={
        isUndecided
          ? { label: 'Allow step access', isLoading: isRequesting, onPress: requestPermission }
          : undefined
      }>
      {isUndecided && <Button variant="text" label="Not now" onPress={pager.showNextPage} />}
      {permission === 'granted' && (
        <Banner tone="positive" icon="check" title="Step access is on." />
      )}
      {permission === 'denied' && (
        <Banner
          icon="shoe-print"
          {...STEP_ACCESS_MESSAGE}
          action={{ label: 'Grant access', onPress: openSettings }}
        />
      )}
    </OnboardingPage>
  );
}

export function LocationAccessPage({ pager }: { pager: Pager }): ReactElement {
  const { location } = useServices();
  const openSettings = useOpenSettings(location);
  const {
    permission = 'undetermined',
    isRequesting,
    requestPermission,
  } = usePermissionRequest('location', location, pager.showNextPage);
  const isUndecided = permission === 'undetermined';

  return (
    <OnboardingPage
      pager={pager}
      illustration={<LocationIllustration />}
      title="Never miss a turn"
      body="Your location guides you while the app is open. Planning sends only a route’s coordinates, never who you are."
      action={
        isUndecided
          ? { label: 'Allow location access', isLoading: isRequesting, onPress: requestPermission }
          : undefined
      }>
      {isUndecided && <Button variant="text" label="Not now" onPress={pager.showNextPage} />}
      {permission === 'granted' && <Banner tone="positive" icon="check" title="Location is on." />}
      {(permission === 'denied' || permission === 'approximate') && (
        <Banner
          icon="crosshairs-off"
          {...LOCATION_MESSAGES[permission]}
          action={{ label: 'Settings', onPress: openSettings }}
        />
      )}
    </OnboardingPage>
  );
}
