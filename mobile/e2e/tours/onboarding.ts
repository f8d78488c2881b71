import type { Tour } from './tour';

export const tourLaunch: Tour = async (preview, visit) => {
  await preview.relaunch({ blockedStore: 'database' });
  await preview.app.getByRole('progressbar').first().waitFor();
  await visit('launch-loading');
  await preview.relaunch({ blockedStore: null, databaseFault: 'open' });
  await visit('launch-database-error', 'Try again');
};

export const tourOnboarding: Tour = async (preview, visit) => {
  await preview.setState({ stepPermissionAnswer: 'denied', locationPermissionAnswer: 'denied' });
  await preview.press('Continue', 'Continue');
  await visit('onboarding-steps-refused', 'Grant access');
  await preview.press('Continue', 'Continue');
  await visit('onboarding-location-refused', /^Settings$/);
  await preview.press('Continue', 'Continue');
  await visit('onboarding-home-unset', 'to drop the pin');
  await preview.press('Use my current location');
  await visit('onboarding-home-location-refused', 'Press and hold the map instead');

  await preview.setState({ locationPermission: 'granted', hasGpsSignal: false });
  await preview.press('Use my current location');
  await visit('onboarding-home-locating', 'Finding you');
  await preview.advanceClock(30);
  await visit('onboarding-home-no-fix', 'No GPS signal');

  await preview.setState({ hasGpsSignal: true });
  await preview.press('Use my current location');
  await preview.expectText('to move the pin');
  await preview.waitForRendering();
  await preview.getMap().click({ position: { x: 250, y: 110 }, delay: 800 });
  await visit('onboarding-home-by-long-press', 'to move the pin');
};
