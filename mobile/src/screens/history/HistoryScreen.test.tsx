import { fireEvent, screen } from '@testing-library/react-native';
import { SectionList } from 'react-native';
import {
  advanceTime,
  countRows,
  getButton,
  installFakeClock,
  pressControl,
  setDeviceState,
} from '../../../test/renderApp';
import { renderHomeWithWalks } from '../../../test/renderHomeWithWalks';
import { createLine } from '../../../test/walkFixtures';
import { HISTORY_PAGE_SIZE } from './historyQueries';

installFakeClock(new Date(2027, 0, 10, 20, 0));

const ENLARGE_LABEL = 'Enlarge the map of your streets';

function createWalkOn(dayOfJanuary, overrides = {}) {
  return { startedAt: new Date(2027, 0, dayOfJanuary, 9, 32).toISOString(), ...overrides };
}

async function renderHistory(walks, settings = {}) {
  const services = await renderHomeWithWalks(walks, settings);
  await pressControl('History');
  return services;
}

function listRowLabels() {
  return screen
    .queryAllByRole('button', { name: /steps, (Completed|Abandoned)$/ })
    .map(row => row.props.accessibilityLabel);
}

async function requestDelete(rowName) {
  fireEvent(getButton(rowName), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await advanceTime();
}

describe('the list', () => {
  it('says "No walks yet" without walks', async () => {
    await renderHistory([]);
    expect(screen.getByText('No walks yet.')).toBeOnTheScreen();
  });

  it('shows date, distance, steps and status, newest first', async () => {
    await renderHistory([
      createWalkOn(6, { status: 'abandoned', actualDistanceM: 1900, endSteps: 8450 }),
      createWalkOn(10),
      createWalkOn(9),
    ]);
    expect(listRowLabels()).toEqual([
      'Today, 9:32, 3.0 kilometres, 4,000 steps, Completed',
      'Yesterday, 9:32, 3.0 kilometres, 4,000 steps, Completed',
      'Wed 6 Jan, 9:32, 1.9 kilometres, 2,450 steps, Abandoned',
    ]);
  });

  it('groups walks by month and names the year of an earlier one', async () => {
    await renderHistory([createWalkOn(-3), createWalkOn(2), createWalkOn(3)]);
    const headings = screen.getAllByRole('heading', { name: /January|December/ });
    expect(headings.map(heading => heading.props.children)).toEqual(['January', 'December 2026']);
  });

  it('follows the miles setting', async () => {
    await renderHistory([createWalkOn(10)], { units: 'mi' });
    expect(screen.getByText('1.9 mi · 4,000 steps')).toBeOnTheScreen();
    expect(screen.queryByText(/\d km/)).toBeNull();
  });

  it('relabels today as yesterday at midnight', async () => {
    await renderHistory([createWalkOn(10)]);
    await advanceTime(4 * 3600_000);
    expect(getButton(/^Yesterday, 9:32/)).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    await renderHistory(
      Array.from({ length: HISTORY_PAGE_SIZE + 5 }, (_, index) => createWalkOn(10 - index)),
    );
    const countItems = () =>
      screen.UNSAFE_getByType(SectionList).props.sections.flatMap(section => section.data).length;
    expect(countItems()).toBe(HISTORY_PAGE_SIZE);
    fireEvent(screen.getByTestId('walk-list'), 'endReached');
    await advanceTime();
    expect(countItems()).toBe(HISTORY_PAGE_SIZE + 5);
  });

  it('shows a spinner until the walks are read', async () => {
    const services = await renderHomeWithWalks([createWalkOn(10)]);
    jest.spyOn(await services.device.getDatabase(), 'query').mockReturnValue(new Promise(() => {}));
    await pressControl('History');
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText('No walks yet.')).toBeNull();
  });

  it('reports a failed read and recovers on Retry', async () => {
    const services = await renderHomeWithWalks([createWalkOn(10)]);
    await setDeviceState(services, { databaseFault: 'read' });
    await pressControl('History');
    expect(screen.getByText('Your walks did not load.')).toBeOnTheScreen();
    await setDeviceState(services, { databaseFault: 'none' });
    await pressControl('Retry');
    expect(listRowLabels()).toHaveLength(1);
  });
});

describe('the overview', () => {
  it("shows the totals, this week's figures and the streak", async () => {
    await renderHistory([3, 6, 8, 9].map(day => createWalkOn(day)));
    expect(screen.getByText('4 walks · 12.0 km')).toBeOnTheScreen();
    for (const label of ['this week: 3', 'distance: 9.0 km', 'walk streak: 2 days']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('draws all walks from home as one line on one map', async () => {
    await renderHistory([
      createWalkOn(8),
      createWalkOn(9, { outbound: createLine([0, 0], [-500, 0], [750, 750]) }),
    ]);
    expect(screen.getAllByTestId('map-view')).toHaveLength(1);
    expect(screen.getAllByTestId('map-line')).toHaveLength(1);
  });

  it('enlarges to an interactive map', async () => {
    await renderHistory([createWalkOn(9)]);
    await pressControl(ENLARGE_LABEL);
    expect(screen.getByTestId('map-view').props.isInteractive).toBe(true);
  });

  it('leaves the enlarged map where it was panned until it is recentred', async () => {
    await renderHistory([createWalkOn(9)]);
    await pressControl(ENLARGE_LABEL);
    fireEvent(screen.getByTestId('map-view'), 'pan');
    expect(screen.getByTestId('map-view').props.camera).toBeNull();
    await pressControl('Recentre the map');
    expect(screen.getByTestId('map-view').props.camera.kind).toBe('fit');
  });
});

describe('deleting', () => {
  it('keeps the walk when the confirmation is cancelled', async () => {
    const services = await renderHistory([createWalkOn(10)]);
    await requestDelete(/^Today/);
    await pressControl('Cancel');
    expect(await countRows(services, 'walks')).toBe(1);
  });

  it('removes the walk from the list, the totals and the map', async () => {
    const elsewhere = {
      outbound: createLine([0, -900], [500, -900]),
      inbound: createLine([500, -900], [500, -500]),
    };
    await renderHistory([createWalkOn(9), createWalkOn(10, elsewhere)]);
    expect(screen.getAllByTestId('map-line')).toHaveLength(2);
    await requestDelete(/^Today/);
    await pressControl('Delete walk');
    expect(listRowLabels()).toEqual([expect.stringMatching(/^Yesterday/)]);
    expect(screen.getByText('1 walk · 3.0 km')).toBeOnTheScreen();
    expect(screen.getAllByTestId('map-line')).toHaveLength(1);
  });

  it('reports a failed write and keeps the row', async () => {
    const services = await renderHistory([createWalkOn(10)]);
    await setDeviceState(services, { databaseFault: 'write' });
    await requestDelete(/^Today/);
    await pressControl('Delete walk');
    expect(screen.getByText(/could not be deleted/)).toBeOnTheScreen();
    expect(listRowLabels()).toHaveLength(1);
  });
});
