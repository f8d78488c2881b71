import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  countRows,
  getButton,
  getRepositories,
  installFakeClock,
  pressControl,
  renderHome,
  restartApp,
  setDeviceState,
} from '../../../test/renderApp';
import { SETTINGS_FIXTURE, storeEndedWalk } from '../../../test/walkFixtures';

installFakeClock();

async function renderSettings(settings = {}) {
  const services = await renderHome({}, settings);
  await pressControl('Settings');
  return services;
}

async function findSettings(services) {
  return (await getRepositories(services)).settings.find();
}

async function holdButton(name, frameCount) {
  fireEvent(getButton(name), 'longPress');
  for (let index = 0; index < frameCount; index++) {
    await advanceTime(100);
  }
}

describe('steppers', () => {
  it('repeats while held, up to the limit', async () => {
    const services = await renderSettings({ strideM: 1.15 });

    await holdButton('Increase stride', 10);

    expect((await findSettings(services)).strideM).toBe(1.2);
  });

  it('stops repeating on release', async () => {
    const services = await renderSettings();
    await holdButton('Increase daily goal', 2);

    fireEvent(getButton('Increase daily goal'), 'pressOut');
    await advanceTime(2000);

    expect((await findSettings(services)).dailyGoal).toBe(11500);
  });

  it("responds to VoiceOver's adjust gesture", async () => {
    const services = await renderSettings();

    fireEvent(screen.getByLabelText('Stride'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    await advanceTime();

    expect((await findSettings(services)).strideM).toBe(0.74);
  });
});

it('rolls back and reports a change that cannot be saved', async () => {
  const services = await renderSettings();
  await setDeviceState(services, { databaseFault: 'write' });

  await pressControl('Increase daily goal');

  expect(screen.getByLabelText('Daily goal')).toHaveAccessibilityValue({ text: '10,000' });
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});

it('applies miles to Home', async () => {
  await renderSettings();

  await pressControl('mi', 'radio');
  await pressControl('Back');

  expect(screen.getByLabelText('distance: 1.9 mi')).toBeOnTheScreen();
});

it('applies the dark theme to the map', async () => {
  await renderSettings();

  await pressControl('Dark', 'radio');

  expect(screen.getByTestId('map-view').props.colorScheme).toBe('dark');
});

it.each(['Spoken directions', 'Buzz at turns'])('remembers the "%s" switch', async name => {
  const services = await renderSettings();
  await pressControl(name, 'switch');

  await restartApp(services);
  await pressControl('Settings');

  expect(screen.getByRole('switch', { name })).not.toBeChecked();
});

describe('home picker', () => {
  async function movePin() {
    await pressControl('Change home point');
    fireEvent(screen.getByTestId('map-view'), 'longPress', [13.3, 53.6]);
  }

  it('saves the moved pin', async () => {
    const services = await renderSettings();
    await movePin();

    await pressControl('Save home point');

    expect(await findSettings(services)).toMatchObject({ homeLon: 13.3, homeLat: 53.6 });
  });

  it('keeps the old home point on Back', async () => {
    const services = await renderSettings();
    await movePin();

    await pressControl('Back');

    expect(await findSettings(services)).toEqual(SETTINGS_FIXTURE);
  });
});

describe('Delete all data', () => {
  it('erases walks and preferences and returns to onboarding', async () => {
    const services = await renderSettings();
    await storeEndedWalk(await getRepositories(services));
    await pressControl('Dark', 'radio');

    await pressControl('Delete all data');
    await pressControl('Delete everything');

    expect(await countRows(services, 'walks')).toBe(0);
    expect(services.device.getState().keyValueItems).toEqual({});
    expect(screen.getByText('Take the long way home.')).toBeOnTheScreen();
  });

  it('erases nothing on Cancel', async () => {
    const services = await renderSettings();

    await pressControl('Delete all data');
    await pressControl('Cancel');

    expect(await findSettings(services)).toEqual(SETTINGS_FIXTURE);
  });
});
