import type { Tour } from './tour';

export const tourHome: Tour = async (preview, visit) => {
  await preview.skipOnboarding({ blockedStore: 'health' });
  await visit('home-loading', 'counting your steps');
  await preview.setState({ blockedStore: null, isOnline: false });
  await preview.press('Start Dynamic Walk');
  await visit('home-offline', 'Needs a connection');
  await preview.setState({ isOnline: true, locationPermission: 'denied' });
  await preview.press('Start Dynamic Walk');
  await visit('home-location-prompt', 'Turn on location');
  await preview.press('Not now');

  await preview.setStateInBackground({ isHealthStoreFailing: true });
  await visit('home-stale-reading', 'Steps as of');
  await preview.setStateInBackground({ isHealthStoreFailing: false, todaySteps: 9700 });
  await visit('home-under-500', 'a walk needs at least');
  await preview.setStateInBackground({ todaySteps: 11240 });
  await visit('home-goal-reached-without-walk', 'Goal reached');
  await preview.setStateInBackground({ stepPermission: 'denied' });
  await visit('home-no-step-access', 'Grant access');
};
