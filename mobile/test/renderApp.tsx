import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { DeviceState } from '../dev/device/deviceState';
import { App } from '../src/App';
import type { LonLat, Settings } from '../src/lib/types';
import { openRepositories } from '../src/storage/repositories';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { createLine, SETTINGS_FIXTURE } from './walkFixtures';

export const HOME = createLine([0, 0])[0];
/** Long enough for pending promises, query notifications and dialog animations. */
const SETTLE_MS = 300;
/** Guidance confirms a single distant fix after a short silence. */
const FIX_CONFIRMATION_MS = 3000;

/** Call at the top of a test file that renders the app. */
export function installFakeClock(now = new Date(2027, 0, 10, 9, 30)) {
  beforeEach(() => jest.useFakeTimers({ now }));
  afterEach(() => jest.useRealTimers());
}

export async function advanceTime(durationMs = SETTLE_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function getRepositories(services: FakeServices) {
  return openRepositories(await services.device.getDatabase());
}

export async function countRows(services: FakeServices, table: string) {
  const database = await services.device.getDatabase();
  return (await database.query(`SELECT 1 FROM ${table}`)).length;
}

/** A phone whose owner has finished onboarding and stands at home. */
export async function createOnboardedServices(
  deviceState: Partial<DeviceState> = {},
  settings: Partial<Settings> = {},
) {
  const services = createFakeServices({ position: HOME, ...deviceState });
  await (await getRepositories(services)).settings.save({ ...SETTINGS_FIXTURE, ...settings });
  return services;
}

export async function renderApp(services: FakeServices) {
  await services.device.getDatabase();
  render(
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await advanceTime();
  await advanceTime();
}

export async function renderHome(...options: Parameters<typeof createOnboardedServices>) {
  const services = await createOnboardedServices(...options);
  await renderApp(services);
  return services;
}

export async function restartApp(services: FakeServices) {
  screen.unmount();
  await advanceTime();
  await renderApp(services);
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
  await advanceTime();
}

export async function setDeviceState(services: FakeServices, state: Partial<DeviceState>) {
  act(() => services.device.setState(state));
  await advanceTime();
}

export async function renderRoutePreview(...options: Parameters<typeof renderHome>) {
  const services = await renderHome(...options);
  await pressControl('Start Dynamic Walk');
  return services;
}

export async function renderNavigation(...options: Parameters<typeof renderHome>) {
  const services = await renderRoutePreview(...options);
  await pressControl('Start');
  return services;
}

export async function getActiveLegs(services: FakeServices) {
  return (await (await getRepositories(services)).walks.findActive())!.legs;
}

export async function moveWalker(services: FakeServices, position: LonLat) {
  act(() => services.device.moveTo(position));
  await advanceTime(FIX_CONFIRMATION_MS);
}

export async function moveToLegEnd(services: FakeServices, phase: 1 | 2) {
  await moveWalker(services, (await getActiveLegs(services))[phase - 1].geometry.at(-1)!);
}

export function listLineColors(): string[] {
  return screen.getAllByTestId('map-line').map(line => line.props.color);
}
