import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { useServices } from '../../context/ServicesContext';
import { useOpenSettings } from '../../hooks/useOpenSettings';
import { LOCATION_MESSAGES, STEP_ACCESS_MESSAGE } from '../../lib/permissionMessages';
import { LocationIllustration, StepsIllustration } from './illustrations';
import { OnboardingPage, type Pager } from './OnboardingPage';
import { usePermissionPage } from './usePermissionPage';

export function StepAccessPage({ pager }: { pager: Pager }): ReactElement {
  const { steps } = useServices();
  const openSettings = useOpenSettings(steps);
  const { permission, action } = usePermissionPage('steps', steps, pager.showNextPage);

  return (
    <OnboardingPage
      pager={pager}
      illustration={<StepsIllustration />}
      title="Every step counts"
      body="Longway asks to read today’s steps from Apple Health, to size your walk. They never leave this phone."
      action={action}>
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
  const { permission, action } = usePermissionPage('location', location, pager.showNextPage);

  return (
    <OnboardingPage
      pager={pager}
      illustration={<LocationIllustration />}
      title="Never miss a turn"
      body="Longway asks for your location to guide you while it’s open. Planning sends only a route’s coordinates, never who you are."
      action={action}>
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
