import { screen } from '@testing-library/react-native';
import {
  countRows,
  installFakeClock,
  pressControl,
  renderApp,
  renderHome,
  createOnboardedServices,
  getRepositories,
  setDeviceState,
} from '../../../test/renderApp';
import { createPlannedWalk } from '../../../test/walkFixtures';

installFakeClock();

it('reports a database that fails to open instead of starting onboarding', async () => {
  await renderHome({ databaseFault: 'open' });

  expect(screen.getByText('Your walks didn’t open.')).toBeOnTheScreen();
});

it('opens the stored data on a retry', async () => {
  const services = await renderHome({ databaseFault: 'open' });
  await setDeviceState(services, { databaseFault: 'none' });

  await pressControl('Try again');

  expect(screen.getByText('Today.')).toBeOnTheScreen();
});

it('deletes a planned walk left by the previous run', async () => {
  const services = await createOnboardedServices();
  await (await getRepositories(services)).walks.savePlanned(createPlannedWalk());

  await renderApp(services);

  expect(await countRows(services, 'walks')).toBe(0);
});
