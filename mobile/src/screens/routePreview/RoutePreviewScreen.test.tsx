import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  countRows,
  getButton,
  getRepositories,
  HOME,
  installFakeClock,
  pressControl,
  renderHome,
  renderRoutePreview,
  restartApp,
  setDeviceState,
} from '../../../test/renderApp';
import { createLine } from '../../../test/walkFixtures';
import { measureDistanceM } from '../../lib/geometry';

const [NEARBY_POINT, DISTANT_POINT] = createLine([400, 0], [9000, 0]);

installFakeClock();

async function startWalk(services) {
  await pressControl('Start');
  return (await getRepositories(services)).walks.findActive();
}

async function exhaustRegenerations() {
  for (let index = 0; index < 5; index++) {
    await pressControl('Regenerate');
  }
}

describe('planning', () => {
  it('shows a spinner while generating', async () => {
    await renderRoutePreview({ routerDelayMs: 5000 });

    expect(screen.getByText('Finding your walk.')).toBeOnTheScreen();
  });

  it('starts where the walker is and ends at home', async () => {
    const { legs } = await startWalk(await renderRoutePreview({ position: NEARBY_POINT }));

    expect(measureDistanceM(legs[0].geometry[0], NEARBY_POINT)).toBeLessThan(1);
    expect(measureDistanceM(legs[1].geometry.at(-1), HOME)).toBeLessThan(1);
  });

  it('starts at home without a fix', async () => {
    const services = await renderRoutePreview({ position: NEARBY_POINT, hasGpsSignal: false });

    await advanceTime(3000);

    expect(measureDistanceM(services.router.requests[0].from, HOME)).toBeLessThan(1);
  });

  it('offers a loop back to the start when home is farther than the target', async () => {
    const services = await renderRoutePreview({ position: DISTANT_POINT });

    await pressControl('Loop from here');

    const { legs } = await startWalk(services);
    expect(measureDistanceM(legs[1].geometry.at(-1), DISTANT_POINT)).toBeLessThan(1);
  });

  it('says what is off about a plan that is not accepted', async () => {
    const services = await renderHome();
    const { requestRoute } = services.router;
    services.router.requestRoute = ({ from, to, avoid }) =>
      requestRoute({ from, to: avoid ? to : NEARBY_POINT });

    await pressControl('Start Dynamic Walk');

    expect(screen.getByText(/steps short of your goal/)).toBeOnTheScreen();
  });

  it('offers a loop back to the start when the streets make the way home too long', async () => {
    const services = await renderHome({ position: NEARBY_POINT });
    const { requestRoute } = services.router;
    services.router.requestRoute = ({ from, to, avoid }) =>
      requestRoute({ from, to, via: avoid && DISTANT_POINT });

    await pressControl('Start Dynamic Walk');

    expect(getButton('Loop from here')).toBeOnTheScreen();
  });

  it('reads the starting step count at Start', async () => {
    const services = await renderRoutePreview();
    await setDeviceState(services, { todaySteps: 6080 });

    expect((await startWalk(services)).walk.startSteps).toBe(6080);
  });
});

describe('failures', () => {
  it.each([
    ['timeout', 'That took too long.'],
    ['unreachable', 'No answer.'],
    ['server-error', 'The planner is down.'],
    ['no-route', 'No route found.'],
    ['outside-coverage', 'Off the map.'],
  ])('explains %s and offers Retry', async (routerFailure, title) => {
    await renderRoutePreview({ routerFailure });

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(getButton('Retry')).toBeOnTheScreen();
  });

  it('shows the plan after a successful Retry', async () => {
    const services = await renderRoutePreview({ routerFailure: 'server-error' });
    await setDeviceState(services, { routerFailure: null });

    await pressControl('Retry');

    expect(screen.getByText('5 of 5 new routes left this hour')).toBeOnTheScreen();
  });

  it('leads to the home picker when home is outside the covered area', async () => {
    await renderRoutePreview({ routerFailure: 'outside-coverage' });

    await pressControl('Change home');

    expect(getButton('Save home point')).toBeOnTheScreen();
  });

  it('reports a plan that cannot be stored', async () => {
    const services = await renderHome();
    await setDeviceState(services, { databaseFault: 'write' });

    await pressControl('Start Dynamic Walk');

    expect(screen.getByText('The route wasn’t saved.')).toBeOnTheScreen();
  });
});

describe('Cancel', () => {
  it('deletes the planned walk', async () => {
    const services = await renderRoutePreview();
    expect(await countRows(services, 'walks')).toBe(1);

    await pressControl('Cancel');

    expect(await countRows(services, 'walks')).toBe(0);
  });

  it('aborts planning in progress', async () => {
    const services = await renderRoutePreview({ routerDelayMs: 5000 });

    await pressControl('Cancel');
    await advanceTime(60_000);

    expect(services.router.requests).toHaveLength(1);
  });
});

describe('Regenerate', () => {
  it('replaces the planned walk', async () => {
    const services = await renderRoutePreview();

    await pressControl('Regenerate');

    expect(await countRows(services, 'walks')).toBe(1);
  });

  it('changes the strategy', async () => {
    const services = await renderRoutePreview();

    await pressControl('Change route style');
    await pressControl('Loop anticlockwise', 'radio');
    await pressControl('Plan a new route');

    expect((await startWalk(services)).walk.strategy).toBe('loop-anticlockwise');
  });

  it('keeps the plan and the allowance when it fails', async () => {
    const services = await renderRoutePreview();
    await setDeviceState(services, { routerFailure: 'server-error' });

    await pressControl('Regenerate');

    expect(getButton('Start')).toBeEnabled();
    expect(screen.getByText('5 of 5 new routes left this hour')).toBeOnTheScreen();
  });

  it('keeps its limit across a restart', async () => {
    const services = await renderRoutePreview();
    await exhaustRegenerations();

    await restartApp(services);
    await pressControl('Start Dynamic Walk');

    expect(screen.getByText('0 of 5 new routes left this hour')).toBeOnTheScreen();
  });

  it('is allowed again after an hour', async () => {
    await renderRoutePreview();
    await exhaustRegenerations();
    jest.setSystemTime(Date.now() + 3_600_000);

    await pressControl('Regenerate');

    expect(screen.getByText('4 of 5 new routes left this hour')).toBeOnTheScreen();
  });
});
