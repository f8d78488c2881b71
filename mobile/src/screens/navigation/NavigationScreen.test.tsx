import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  advanceTime,
  createOnboardedServices,
  getActiveLegs,
  getButton,
  HOME,
  installFakeClock,
  moveToLegEnd,
  moveWalker,
  pressControl,
  renderApp,
  renderNavigation,
  restartApp,
  setDeviceState,
} from '../../../test/renderApp';
import { createRuler } from '../../lib/geometry';
import { NavigationScreen } from './NavigationScreen';

const ruler = createRuler(HOME);

installFakeClock();

async function getOutboundPoint(services, distanceM) {
  return ruler.along((await getActiveLegs(services))[0].geometry, distanceM);
}

function getCamera() {
  return screen.getByTestId('map-view').props.camera;
}

describe('map', () => {
  it('follows the walker', async () => {
    const services = await renderNavigation();
    const position = await getOutboundPoint(services, 100);

    await moveWalker(services, position);

    expect(ruler.distance(getCamera().center, position)).toBeLessThan(10);
  });

  it('leaves the camera alone after a pan', async () => {
    const services = await renderNavigation();

    fireEvent(screen.getByTestId('map-view'), 'pan');
    await moveWalker(services, await getOutboundPoint(services, 100));

    expect(getCamera()).toBeNull();
  });

  it('follows again after Recentre', async () => {
    await renderNavigation();
    fireEvent(screen.getByTestId('map-view'), 'pan');

    await pressControl('Recentre');

    expect(getCamera().kind).toBe('center');
  });

  it('re-renders neither the route lines nor the screen for a fix', async () => {
    const services = await createOnboardedServices();
    const Line = jest.fn(services.map.Line);
    await renderApp({ ...services, map: { ...services.map, Line } });
    await pressControl('Start Dynamic Walk');
    await pressControl('Start');
    await moveWalker(services, await getOutboundPoint(services, 100));
    const getRootProps = () => screen.UNSAFE_getByType(NavigationScreen).children[0].props;
    const [rootProps, camera] = [getRootProps(), getCamera()];
    Line.mockClear();

    await moveWalker(services, await getOutboundPoint(services, 103));

    expect(getCamera()).not.toEqual(camera);
    expect(Line).not.toHaveBeenCalled();
    expect(getRootProps()).toBe(rootProps);
  });
});

describe('notices', () => {
  it.each([
    ['revoked location', { locationPermission: 'denied' }, /Location is off/],
    ['approximate location', { locationPermission: 'approximate' }, /Precise Location is off/],
    ['no fix for 30 s', { hasGpsSignal: false }, /No GPS signal/],
  ])('names %s', async (_description, deviceState, expectedText) => {
    const services = await renderNavigation();

    await setDeviceState(services, deviceState);
    await advanceTime(31_000);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('keeps the old line and shows "Off route" while offline', async () => {
    const services = await renderNavigation();
    const legs = await getActiveLegs(services);
    await setDeviceState(services, { isOnline: false });
    const heading = ruler.bearing(HOME, await getOutboundPoint(services, 50));

    await moveWalker(services, ruler.destination(HOME, 90, heading + 180));
    await advanceTime(20_000);

    expect(screen.getByText('Off route')).toBeOnTheScreen();
    expect(await getActiveLegs(services)).toEqual(legs);
  });

  it('reports a failed write', async () => {
    const services = await renderNavigation();
    await setDeviceState(services, { databaseFault: 'write' });

    await pressControl('Pause');

    expect(screen.getByText(/isn’t being saved/)).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it('ignores arrival while paused', async () => {
    const services = await renderNavigation();
    await pressControl('Pause');

    await moveToLegEnd(services, 1);

    expect(screen.getByText('Paused')).toBeOnTheScreen();
    expect(screen.queryByText('You made it.')).toBeNull();
  });

  it('says how many steps are missing before ending', async () => {
    await renderNavigation();

    await pressControl('End walk');

    expect(screen.getByText(/4,000 steps short of your goal/)).toBeOnTheScreen();
  });

  it('asks before a back action leaves the walk', async () => {
    await renderNavigation();

    act(() => screen.UNSAFE_getByType(NavigationScreen).props.navigation.goBack());
    await advanceTime();

    expect(getButton('Keep walking')).toBeOnTheScreen();
  });

  it('speaks nothing once muted', async () => {
    const services = await renderNavigation();
    await pressControl('Mute directions');
    await setDeviceState(services, { events: [] });

    await moveToLegEnd(services, 1);

    expect(services.device.getState().events).toEqual([{ kind: 'haptic', cue: 'arrival' }]);
  });

  it("hands the current phase's end to Apple Maps", async () => {
    const services = await renderNavigation();
    const destination = (await getActiveLegs(services))[0].geometry.at(-1);

    await pressControl('Open in Apple Maps');
    await pressControl('Open Maps');

    expect(services.device.getState().events).toContainEqual({ kind: 'directions', destination });
  });
});

it('announces a new instruction to VoiceOver', async () => {
  const services = await renderNavigation();
  await moveToLegEnd(services, 1);
  AccessibilityInfo.announceForAccessibility.mockClear();

  await pressControl('Head home');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/^Head .*, \d+ metres$/),
  );
});

it('gives distances in feet and miles with miles selected', async () => {
  await renderNavigation({}, { units: 'mi' });

  expect(screen.queryAllByText(/\d k?m$/)).toEqual([]);
  expect(screen.getByLabelText(/^in total: [\d.]+ mi$/)).toBeOnTheScreen();
});

it('reopens in the active walk after a restart', async () => {
  const services = await renderNavigation();
  await moveToLegEnd(services, 1);
  await pressControl('Head home');

  await restartApp(services);

  expect(screen.getByText('2 Return')).toBeOnTheScreen();
});

it('leads to the Summary on arriving home', async () => {
  const services = await renderNavigation();
  await moveToLegEnd(services, 1);
  await pressControl('Head home');

  await moveToLegEnd(services, 2);
  await advanceTime();

  expect(screen.getByText('Completed')).toBeOnTheScreen();
});
