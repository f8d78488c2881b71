import './nativeMocks';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { healthKitMock } from './nativeMocks/healthKit';
import { keepAwakeMock } from './nativeMocks/keepAwake';
import { geolocationMock, permissionsMock } from './nativeMocks/location';
import { NATIVE_MAP, NATIVE_POLYLINE } from './nativeMocks/maps';
import { netInfoMock } from './nativeMocks/netInfo';
import { networkingMock } from './nativeMocks/networking';
import { speechMock } from './nativeMocks/speech';
import { sqliteMock } from './nativeMocks/sqlite';
import { advanceTime, HOME, installFakeClock, pressControl } from './renderApp';
import { answerRouteRequest } from './syntheticRouter';

const NETINFO_PROBE_INTERVAL_MS = 60_000;

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../index');
const [moduleName, getRootComponent] = registerComponent.mock.lastCall;

installFakeClock();

async function launchFreshInstall() {
  healthKitMock.authorization = 'not-determined';
  healthKitMock.setSteps(new Date(), 6000);
  permissionsMock.status = 'denied';
  networkingMock.answerRequest = ({ data }) => answerRouteRequest(JSON.parse(data.string));
  const Root = getRootComponent();
  render(<Root />);
  await advanceTime();
  await advanceTime();
}

async function emitFix([longitude, latitude]) {
  act(() => geolocationMock.emitPosition({ longitude, latitude }));
  await advanceTime(1000);
}

async function completeOnboarding() {
  await launchFreshInstall();
  for (const name of ['Continue', 'Continue', 'Continue', 'Continue']) {
    await pressControl(name);
  }
  await emitFix(HOME);
  await pressControl('Finish');
}

async function planRoute() {
  await completeOnboarding();
  await pressControl('Start Dynamic Walk');
  await emitFix(HOME);
}

async function startWalk() {
  await planRoute();
  await pressControl('Start');
  await emitFix(HOME);
}

async function endWalk() {
  await pressControl('End walk');
  await pressControl('End it here');
}

it('registers the module that the scene delegate starts', () => {
  expect(moduleName).toBe('Longway');
});

it("shows HealthKit's steps after onboarding", async () => {
  await completeOnboarding();

  expect(screen.getByLabelText('steps to go: 4,000')).toBeOnTheScreen();
});

it('draws both legs and their casings on Apple Maps', async () => {
  await planRoute();

  fireEvent(screen.UNSAFE_getByType(NATIVE_MAP), 'mapReady');

  expect(screen.UNSAFE_getAllByType(NATIVE_POLYLINE)).toHaveLength(4);
});

it('speaks the first direction', async () => {
  await startWalk();

  expect(speechMock.queue[0].text).toContain('Mill Lane');
});

it('keeps the screen and the GPS on during a walk, and only then', async () => {
  const getPowerState = () => [keepAwakeMock.isIdleTimerDisabled, !!geolocationMock.watchOptions];
  await startWalk();
  expect(getPowerState()).toEqual([true, true]);

  await endWalk();

  expect(getPowerState()).toEqual([false, false]);
});

it('stores an ended walk through the native SQLite module', async () => {
  await startWalk();

  await endWalk();

  expect(await sqliteMock.database.query('SELECT status, startSteps FROM walks')).toEqual([
    { status: 'abandoned', startSteps: 6000 },
  ]);
});

it("contacts only the routing server: NetInfo's probe makes no request", async () => {
  await startWalk();
  act(() => netInfoMock.emitChange('cellular'));
  await advanceTime(2 * NETINFO_PROBE_INTERVAL_MS);
  await endWalk();

  const endpoints = networkingMock.requests.map(({ method, url }) => `${method} ${url}`);
  expect(new Set(endpoints)).toEqual(new Set(['POST http://192.168.1.20:5001/route']));
});
