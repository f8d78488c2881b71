import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  createOnboardedServices,
  getButton,
  getRepositories,
  installFakeClock,
  pressControl,
  renderApp,
  renderHome,
  restartApp,
  setDeviceState,
} from '../../../test/renderApp';
import { storeEndedWalk } from '../../../test/walkFixtures';

installFakeClock();

async function pullToRefresh() {
  act(() => {
    screen.getByTestId('home-scroll-view').props.refreshControl.props.onRefresh();
  });
  await advanceTime();
}

function expectRingValue(text) {
  expect(screen.getByLabelText('Steps today')).toHaveAccessibilityValue({ text });
}

describe('steps', () => {
  it('reads again on pull to refresh', async () => {
    const services = await renderHome();
    await setDeviceState(services, { todaySteps: 6400 });

    await pullToRefresh();

    expectRingValue('6,400 of 10,000 steps');
  });

  it('reads again on return to the foreground', async () => {
    const services = await renderHome();
    await setDeviceState(services, { isForeground: false, todaySteps: 7000 });

    await setDeviceState(services, { isForeground: true });

    expectRingValue('7,000 of 10,000 steps');
  });

  it('starts the new day at midnight', async () => {
    jest.setSystemTime(new Date(2027, 0, 10, 23, 59, 55));
    const services = await renderHome();
    await setDeviceState(services, { todaySteps: 0 });

    await advanceTime(5000);
    await advanceTime();

    expect(screen.getByText('Monday 11 January')).toBeOnTheScreen();
    expectRingValue('0 of 10,000 steps');
  });

  it('keeps the last reading, with its time, when the health store fails', async () => {
    const services = await renderHome();
    await setDeviceState(services, { isHealthStoreFailing: true });

    await pullToRefresh();

    expectRingValue('6,000 of 10,000 steps');
    expect(screen.getByText(/Steps as of 9:30/)).toBeOnTheScreen();
  });

  it("does not carry yesterday's reading into a day that cannot be read", async () => {
    jest.setSystemTime(new Date(2027, 0, 10, 23, 59, 55));
    const services = await renderHome();
    await setDeviceState(services, { isHealthStoreFailing: true });

    await advanceTime(5000);
    await advanceTime();

    expectRingValue('Not available');
  });

  it('opens the system settings from "Grant access" after a refusal', async () => {
    const services = await renderHome({ stepPermission: 'denied' });

    await pressControl('Grant access');

    expect(services.device.getState().events).toEqual([{ kind: 'settings', page: 'steps' }]);
  });

  it('requests access from "Grant access" when it was never requested', async () => {
    await renderHome({ stepPermission: 'undetermined' });

    await pressControl('Grant access');

    expectRingValue('6,000 of 10,000 steps');
  });
});

describe('Start', () => {
  it('is enabled with exactly 500 steps to go', async () => {
    await renderHome({ todaySteps: 9500 });

    expect(getButton('Start Dynamic Walk')).toBeEnabled();
  });

  it('leads to the settings prompt without location access', async () => {
    const services = await renderHome({ locationPermission: 'denied' });

    await pressControl('Start Dynamic Walk');
    await pressControl('Open Settings');

    expect(services.device.getState().events).toEqual([{ kind: 'settings', page: 'location' }]);
  });

  it('asks for Precise Location when access is approximate', async () => {
    const services = await renderHome({ locationPermission: 'approximate' });
    const requestPermission = jest.spyOn(services.location, 'requestPermission');

    await pressControl('Start Dynamic Walk');

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('clears the offline message when the connection returns', async () => {
    const services = await renderHome({ isOnline: false });
    await pressControl('Start Dynamic Walk');

    await setDeviceState(services, { isOnline: true });

    expect(screen.queryByText('Needs a connection to plan a route')).toBeNull();
  });
});

it("shows the goal as reached, with today's walk", async () => {
  const services = await createOnboardedServices({ todaySteps: 10132 });
  await storeEndedWalk(await getRepositories(services));

  await renderApp(services);
  await advanceTime();

  expect(screen.getByText('Goal reached.')).toBeOnTheScreen();
  expect(getButton(/^Today, .*Completed$/)).toBeOnTheScreen();
});

it('remembers the route style across a restart', async () => {
  const services = await renderHome();
  await pressControl('Loop clockwise', 'radio');

  await restartApp(services);

  expect(screen.getByRole('radio', { name: 'Loop clockwise' })).toBeChecked();
});
