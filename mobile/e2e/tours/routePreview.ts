import { START_POSITION } from '../../dev/device/deviceState';
import type { LonLat } from '../../src/lib/types';
import { forceShortestRoutes, holdRouteRequests } from '../support/routeInterception';
import type { Tour } from './tour';

const AWAY_FROM_HOME: LonLat = [13.2555, 53.5525];
const BERLIN: LonLat = [13.405, 52.52];
const DISTANT_SUBURB: LonLat = [13.3105, 53.553];

export const tourRoutePlanning: Tour = async (preview, visit) => {
  await preview.skipOnboarding();
  let releaseRequests = await holdRouteRequests(preview.page);
  await preview.press('Start Dynamic Walk');
  await visit('route-generating', 'Finding your walk');
  releaseRequests();

  await preview.press('Change route style');
  await visit('route-style-dialog', 'Plan a new route');
  await preview.press('Keep this one');
  releaseRequests = await holdRouteRequests(preview.page);
  await preview.press('Regenerate');
  await visit('route-regenerating', '5 of 5');
  releaseRequests();

  for (const remainingCount of [4, 3, 2, 1, 0]) {
    await preview.expectText(`${remainingCount} of 5`);
    await preview.press('Regenerate');
  }
  await visit('route-limit-reached', /Wait \d+ minutes/);
};

export const tourRouteVariants: Tour = async (preview, visit) => {
  await preview.skipOnboarding({ position: AWAY_FROM_HOME });
  await preview.press('Start Dynamic Walk');
  await visit('route-away-from-home', 'new routes left');

  await forceShortestRoutes(preview.page);
  await preview.relaunch({ position: START_POSITION });
  await preview.press('Start Dynamic Walk');
  await visit('route-amber', 'The closest match here');
};

export const tourRouteErrors: Tour = async (preview, visit) => {
  await preview.skipOnboarding({ isRouterFake: true, routerFailure: 'timeout' });
  await preview.press('Start Dynamic Walk');
  await visit('route-timeout', 'That took too long');
  for (const [routerFailure, expectedText] of [
    ['server-error', 'The planner is down'],
    ['unreachable', 'No answer'],
    ['no-route', 'No route found'],
    ['outside-coverage', 'Change home'],
  ] as const) {
    await preview.setState({ routerFailure });
    await preview.press('Retry');
    await visit(`route-${routerFailure}`, expectedText);
  }

  await preview.relaunch({ isRouterFake: false, position: DISTANT_SUBURB });
  await preview.press('Start Dynamic Walk');
  await visit('route-far-from-home', 'Far from home');
  await preview.setState({ position: BERLIN });
  await preview.press('Loop from here');
  await visit('route-start-outside-coverage', 'Off the map');
};
