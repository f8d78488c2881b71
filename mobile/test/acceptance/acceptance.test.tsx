import { fireEvent, screen } from '@testing-library/react-native';
import { createRuler } from '../../src/lib/geometry';
import { applyOpacity, PALETTES } from '../../src/theme/palettes';
import { createFakeServices } from '../fakes/createFakeServices';
import {
  advanceTime,
  countRows,
  createOnboardedServices,
  getActiveLegs,
  getButton,
  getRepositories,
  installFakeClock,
  listLineColors,
  moveToLegEnd,
  moveWalker,
  pressControl,
  renderApp,
  renderHome,
  renderNavigation,
  renderRoutePreview,
} from '../renderApp';
import { storeEndedWalk } from '../walkFixtures';

const { outboundRoute: BLUE, returnRoute: ORANGE } = PALETTES.light;

installFakeClock();

function readStat(label: string) {
  const { 'aria-label': text } = screen.getByLabelText(new RegExp(`^${label}: `)).props;
  return parseFloat(text.split(': ')[1]);
}

async function pressRepeatedly(name: string, pressCount: number) {
  for (let index = 0; index < pressCount; index++) {
    await pressControl(name);
  }
}

it('check 1: a fresh install opens onboarding, with a default goal of 10,000', async () => {
  await renderApp(createFakeServices());
  expect(screen.getByText('Take the long way home.')).toBeOnTheScreen();

  await pressRepeatedly('Continue', 3);

  expect(screen.getByLabelText('Daily goal')).toHaveAccessibilityValue({ text: '10,000' });
});

it.each([
  ['5,000', 'Decrease daily goal', 11],
  ['20,000', 'Increase daily goal', 21],
])('check 2: the goal stepper stops at %s', async (limitText, buttonName, pressCount) => {
  await renderHome();
  await pressControl('Settings');

  await pressRepeatedly(buttonName, pressCount);

  expect(screen.getByLabelText('Daily goal')).toHaveAccessibilityValue({ text: limitText });
});

it('check 3: 6,000 steps of 10,000 leave 4,000 steps and 3.0 km', async () => {
  await renderHome({ todaySteps: 6000 }, { dailyGoal: 10000, strideM: 0.75 });

  expect(screen.getByLabelText('steps to go: 4,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('distance: 3.0 km')).toBeOnTheScreen();
});

it('check 4: at 9,700 steps Start is disabled, with the minimum-steps note', async () => {
  await renderHome({ todaySteps: 9700 });

  expect(getButton('Start Dynamic Walk')).toBeDisabled();
  expect(screen.getByText('a walk needs at least 500 steps to go')).toBeOnTheScreen();
});

it('check 5: Start previews a blue and an orange leg of 2.55 to 3.45 km', async () => {
  await renderRoutePreview({ todaySteps: 6000 });

  expect(listLineColors()).toEqual(expect.arrayContaining([BLUE, ORANGE]));
  expect(readStat('distance')).toBeGreaterThanOrEqual(2.55);
  expect(readStat('distance')).toBeLessThanOrEqual(3.45);
  expect(readStat('overlap')).toBeLessThanOrEqual(30);
});

it('check 6: offline, Start says that it needs a connection and creates no walk', async () => {
  const services = await renderHome({ isOnline: false });

  await pressControl('Start Dynamic Walk');

  expect(screen.getByText('Needs a connection to plan a route')).toBeOnTheScreen();
  expect(await countRows(services, 'walks')).toBe(0);
});

it('check 7: within 25 m of the destination the arrival sheet leads to phase 2', async () => {
  const services = await renderNavigation();
  const { geometry, distanceM } = (await getActiveLegs(services))[0];

  await moveWalker(services, createRuler(geometry[0]).along(geometry, distanceM - 20));
  expect(getButton('Head home')).toBeOnTheScreen();

  await advanceTime(10_000);
  expect(screen.getByText('2 Return')).toBeOnTheScreen();
  expect(listLineColors()).toEqual(expect.arrayContaining([ORANGE, applyOpacity(BLUE, 0.35)]));
});

it('check 8: 60 m off the return leg for 20 s recomputes it and updates the banner', async () => {
  const services = await renderNavigation();
  await moveToLegEnd(services, 1);
  await pressControl('Head home');
  const { geometry } = (await getActiveLegs(services))[1];
  const ruler = createRuler(geometry[0]);
  const [before, onRoute] = [140, 150].map(distanceM => ruler.along(geometry, distanceM));
  await moveWalker(services, onRoute);
  const readBanner = () => screen.getByTestId('instruction-banner').props['aria-label'];
  const previousBanner = readBanner();
  const offRoute = ruler.destination(onRoute, 60, ruler.bearing(before, onRoute) + 90);

  await moveWalker(services, offRoute);
  await advanceTime(20_000);

  const recomputed = (await getActiveLegs(services))[1].geometry;
  expect(ruler.distance(ruler.pointOnLine(recomputed, offRoute).point, offRoute)).toBeLessThan(5);
  expect(readBanner()).not.toBe(previousBanner);
});

it('check 9: End walk with the goal unmet is Abandoned in the Summary and History', async () => {
  await renderNavigation();

  await pressControl('End walk');
  await pressControl('End it here');
  expect(screen.getByText('Abandoned')).toBeOnTheScreen();

  await pressControl('Done');
  await pressControl('History');
  expect(getButton(/^Today, .*Abandoned$/)).toBeOnTheScreen();
});

it('check 10: deleting the only walk shows "No walks yet"', async () => {
  const services = await createOnboardedServices();
  await storeEndedWalk(await getRepositories(services));
  await renderApp(services);
  await pressControl('History');

  // Jest cannot swipe; the row's accessibility action is the same command.
  fireEvent(getButton(/^Today, /), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await advanceTime();
  await pressControl('Delete walk');

  expect(screen.getByText('No walks yet.')).toBeOnTheScreen();
});

it('check 11: without step permission Home offers "Grant access" and reads "—"', async () => {
  await renderHome({ stepPermission: 'denied' });

  expect(getButton('Grant access')).toBeOnTheScreen();
  expect(screen.getAllByText('—')).toHaveLength(4);
});

it('check 12: the sixth Regenerate in an hour is refused with a wait message', async () => {
  const services = await renderRoutePreview();
  await pressRepeatedly('Regenerate', 5);
  const requestCount = services.router.requests.length;

  await pressControl('Regenerate');

  expect(screen.getByText(/Wait 60 minutes/)).toBeOnTheScreen();
  expect(services.router.requests).toHaveLength(requestCount);
});
