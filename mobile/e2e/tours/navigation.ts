import { holdRouteRequests, replaceStreetNames } from '../support/routeInterception';
import type { Tour } from './tour';

/** 60 characters. */
const LONG_STREET_NAME = 'Bürgermeister-Doktor-Friedrich-Wilhelm-von-Hohenzieritz-Ring';

export const tourNavigation: Tour = async (preview, visit) => {
  await preview.skipOnboarding();
  await preview.press('Start Dynamic Walk');
  await preview.expectText('new routes left');
  await preview.setState({ hasGpsSignal: false });
  await preview.press('Start');
  await visit('navigation-waiting-for-gps', 'Waiting for GPS');
  await preview.setState({ hasGpsSignal: true });
  await preview.walkFor(120);
  await preview.setState({ isStepCountLagging: true });
  await preview.walkFor(240);
  await visit('navigation-steps-catching-up', 'catching up');
  await preview.setStateInBackground({ isStepCountLagging: false });
  await preview.advanceClock(20);

  await preview.press('Pause');
  await visit('navigation-paused', 'Paused');
  await preview.press('Resume', 'Show the whole route');
  await visit('navigation-overview', '1 Outbound');
  await preview.press('Recentre');
  await preview.drag(preview.getMap(), -90, 110);
  await visit('navigation-panned', '1 Outbound');
  await preview.press('Recentre', 'Open in Apple Maps');
  await visit('navigation-apple-maps', 'Open Maps');
  await preview.press('Stay here');

  await preview.setState({ accuracyM: 80 });
  await preview.advanceClock(20);
  await visit('navigation-weak-gps', 'Weak GPS');
  await preview.setState({ accuracyM: 5, hasGpsSignal: false });
  await preview.advanceClock(40);
  await visit('navigation-no-gps', 'No GPS signal');
  await preview.setStateInBackground({ locationPermission: 'approximate', hasGpsSignal: true });
  await visit('navigation-approximate-location', /^Settings$/);
  await preview.setStateInBackground({ locationPermission: 'granted', databaseFault: 'write' });
  await preview.walkFor(30);
  await visit('navigation-save-error', 'isn’t being saved');

  await preview.setState({ databaseFault: 'none', isOnline: false });
  await preview.advanceClock(20);
  await visit('navigation-no-tiles', 'You’re offline');
  await preview.setState({ isOffRoute: true });
  await preview.advanceClock(50);
  await visit('navigation-off-route', 'Off route');
  const releaseRequests = await holdRouteRequests(preview.page);
  await preview.setState({ isOnline: true });
  await visit('navigation-recomputing', 'Finding a new route');
  releaseRequests();
  await preview.getText('Finding a new route').waitFor({ state: 'hidden' });
  await visit('navigation-recomputed', '1 Outbound');

  await preview.press('End walk', 'End it here');
  await visit('summary-abandoned', 'Abandoned');
};

export const tourLongStreetName: Tour = async (preview, visit) => {
  await replaceStreetNames(preview.page, LONG_STREET_NAME);
  await preview.skipOnboarding();
  await preview.startWalk();
  await preview.walkFor(240);
  await visit('navigation-long-street-name', LONG_STREET_NAME);
  await preview.setState({ accuracyM: 80 });
  await preview.advanceClock(20);
  await visit('navigation-long-street-name-with-notice', 'Weak GPS');
};
