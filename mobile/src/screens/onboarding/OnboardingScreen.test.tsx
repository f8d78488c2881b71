import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  advanceTime,
  getButton,
  getRepositories,
  installFakeClock,
  pressControl,
  renderApp,
  restartApp,
  setDeviceState,
} from '../../../test/renderApp';

const PIN = [13.27, 53.56];

installFakeClock();

async function renderPage(pageIndex, deviceState = {}) {
  const services = createFakeServices(deviceState);
  await renderApp(services);
  for (let index = 0; index < pageIndex; index++) {
    await pressControl('Continue');
  }
  return services;
}

async function findSettings(services) {
  return (await getRepositories(services)).settings.find();
}

function dropPin() {
  fireEvent(screen.getByTestId('map-view'), 'longPress', PIN);
}

it('moves on when step access is granted', async () => {
  await renderPage(1, { stepPermission: 'undetermined' });

  await pressControl('Continue');

  expect(screen.getByText('Never miss a turn.')).toBeOnTheScreen();
});

it('offers directions and Continue when step access is refused', async () => {
  await renderPage(1, { stepPermission: 'undetermined', stepPermissionAnswer: 'denied' });

  await pressControl('Continue');

  expect(screen.getByText(/In Health, tap your picture/)).toBeOnTheScreen();
  expect(getButton('Continue')).toBeEnabled();
});

it('offers directions and Continue when location is refused', async () => {
  await renderPage(2, { locationPermission: 'undetermined', locationPermissionAnswer: 'denied' });

  await pressControl('Continue');

  expect(screen.getByText(/Location is off/)).toBeOnTheScreen();
  expect(getButton('Continue')).toBeEnabled();
});

it('notices a permission granted in Settings on return to the foreground', async () => {
  const services = await renderPage(2, { locationPermission: 'denied' });

  await setDeviceState(services, { isForeground: false, locationPermission: 'granted' });
  await setDeviceState(services, { isForeground: true });

  expect(screen.getByText('Location is on.')).toBeOnTheScreen();
});

it('keeps the chosen goal when going back', async () => {
  await renderPage(3);
  await pressControl('Increase daily goal');
  await pressControl('Continue');

  await pressControl('Back');

  expect(screen.getByLabelText('Daily goal')).toHaveAccessibilityValue({ text: '10,500' });
});

it('cannot finish without a home point', async () => {
  await renderPage(4, { locationPermission: 'denied' });

  expect(getButton('Finish')).toBeDisabled();
});

it('proposes the current location as home', async () => {
  const services = await renderPage(4, { position: [13.25, 53.55] });

  await pressControl('Finish');

  expect(await findSettings(services)).toMatchObject({ homeLon: 13.25, homeLat: 53.55 });
});

it('locates again on request', async () => {
  await renderPage(4, { position: [13.25, 53.55] });
  dropPin();

  await pressControl('Use my current location');

  expect(screen.getByTestId('map-marker').props.coordinate).toEqual([13.25, 53.55]);
});

it('stores a long-pressed point as home without location access', async () => {
  const services = await renderPage(4, { locationPermission: 'denied' });

  dropPin();
  await pressControl('Finish');

  expect(await findSettings(services)).toMatchObject({ homeLon: PIN[0], homeLat: PIN[1] });
});

it('keeps a pin that was dropped while locating', async () => {
  const services = await renderPage(4, { accuracyM: 80 });

  dropPin();
  await advanceTime(10_000);

  expect(screen.getByTestId('map-marker').props.coordinate).toEqual(PIN);
  expect(services.location.getWatcherCount()).toBe(0);
});

it('suggests the long-press when there is no fix', async () => {
  await renderPage(4, { hasGpsSignal: false });

  await advanceTime(10_000);

  expect(screen.getByText(/Press and hold the map instead/)).toBeOnTheScreen();
});

it('keeps the choices on screen when they cannot be saved', async () => {
  const services = await renderPage(4);
  dropPin();
  await setDeviceState(services, { databaseFault: 'write' });

  await pressControl('Finish');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByTestId('map-marker').props.coordinate).toEqual(PIN);
});

it('appears on the first launch only', async () => {
  const services = await renderPage(4);
  dropPin();
  await pressControl('Finish');

  await restartApp(services);

  expect(screen.getByText('Today.')).toBeOnTheScreen();
});
