import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  getButton,
  getRepositories,
  installFakeClock,
  listLineColors,
  moveToLegEnd,
  pressControl,
  setDeviceState,
} from '../../../test/renderApp';
import { renderHomeWithWalks } from '../../../test/renderHomeWithWalks';
import { createLine } from '../../../test/walkFixtures';
import { PALETTES } from '../../theme/palettes';

installFakeClock(new Date(2027, 0, 10, 20, 0));

const NOTE = 'Herons <3 & ducks 🦆';
const STARTED_AT = new Date(2027, 0, 9, 9, 32).toISOString();
/** 3,000 m in 4,412 steps is a stride of 0.68 m. */
const SHORT_STRIDE_WALK = { startedAt: STARTED_AT, endSteps: 10412 };

async function renderReadOnlySummary(walk = {}) {
  const services = await renderHomeWithWalks([{ startedAt: STARTED_AT, ...walk }]);
  await pressControl('History');
  await pressControl(/^Yesterday/);
  return services;
}

async function startWalk(earlierWalks = []) {
  const services = await renderHomeWithWalks(earlierWalks);
  await pressControl('Start Dynamic Walk');
  await pressControl('Start');
  return services;
}

async function renderCompletedSummary(earlierWalks = []) {
  const services = await startWalk(earlierWalks);
  await moveToLegEnd(services, 1);
  await pressControl('Head home');
  await moveToLegEnd(services, 2);
  await advanceTime();
  return services;
}

async function renderAbandonedSummary() {
  const services = await startWalk();
  await pressControl('End walk');
  await pressControl('End it here');
  return services;
}

async function findStoredNote(services) {
  return (await (await getRepositories(services)).walks.listRecent(1))[0].note;
}

async function findStoredStrideM(services) {
  return (await (await getRepositories(services)).settings.find()).strideM;
}

function typeNote(text) {
  fireEvent.changeText(screen.getByLabelText('Note'), text);
}

function listSharedFiles(services) {
  return services.device
    .getState()
    .events.flatMap(event => (event.kind === 'share' ? [event.file] : []));
}

describe('the result', () => {
  it('shows the figures of a walk that reached the goal', async () => {
    await renderReadOnlySummary({ endSteps: 10132 });
    for (const text of [
      'Goal reached.',
      'Sat 9 Jan · 9:32–10:07',
      '10,132 of 10,000 steps',
      '3.0 km of streets new to you',
      '© OpenStreetMap contributors',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    for (const label of ['distance: 3.0 km', 'duration: 36 min', 'steps: 4,132']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('says how many steps are missing after reaching home with the goal unmet', async () => {
    await renderReadOnlySummary({ endSteps: 9700 });
    expect(screen.getByText('Back home.')).toBeOnTheScreen();
    expect(screen.getByText('300 steps short of your goal')).toBeOnTheScreen();
  });

  it('judges a walk against the goal it was walked for', async () => {
    await renderReadOnlySummary({ dailyGoal: 8000, endSteps: 8100 });
    expect(screen.getByText('Goal reached.')).toBeOnTheScreen();
  });

  it('draws both phases of a fully walked route in full colour', async () => {
    await renderReadOnlySummary();
    const { outboundRoute, returnRoute } = PALETTES.light;
    expect(listLineColors()).toEqual(expect.arrayContaining([outboundRoute, returnRoute]));
    expect(screen.queryByText('Not walked', { includeHiddenElements: true })).toBeNull();
  });

  it('dims the part of an abandoned route that was not walked', async () => {
    await renderReadOnlySummary({
      status: 'abandoned',
      endSteps: 6600,
      walkedLine: createLine([0, 0], [500, 0]),
    });
    expect(listLineColors()).toContain(PALETTES.light.outboundRoute);
    expect(listLineColors()).not.toContain(PALETTES.light.returnRoute);
    expect(screen.getByText('Not walked', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('becomes completed when late steps meet the goal', async () => {
    const services = await renderAbandonedSummary();
    expect(screen.getByText('Abandoned')).toBeOnTheScreen();
    await setDeviceState(services, { todaySteps: 10050 });
    await advanceTime(10_000);
    expect(screen.getByText('Goal reached.')).toBeOnTheScreen();
    expect(screen.getByText('Completed')).toBeOnTheScreen();
  });

  it('reports late steps that could not be saved', async () => {
    const services = await renderAbandonedSummary();
    await setDeviceState(services, { todaySteps: 6500, databaseFault: 'write' });
    await advanceTime(10_000);
    expect(screen.getByText(/latest steps could not be saved/)).toBeOnTheScreen();
  });
});

describe('the note', () => {
  it('is stored by "Save note"', async () => {
    const services = await renderAbandonedSummary();
    typeNote(NOTE);
    await pressControl('Save note');
    expect(await findStoredNote(services)).toBe(NOTE);
    expect(screen.getByText('Note saved')).toBeOnTheScreen();
  });

  it('is stored by "Done", which returns to Home', async () => {
    const services = await renderAbandonedSummary();
    typeNote(NOTE);
    await pressControl('Done');
    expect(await findStoredNote(services)).toBe(NOTE);
    expect(getButton('Start Dynamic Walk')).toBeOnTheScreen();
  });

  it('is stored when the app leaves the foreground', async () => {
    const services = await renderAbandonedSummary();
    typeNote(NOTE);
    await setDeviceState(services, { isForeground: false });
    expect(await findStoredNote(services)).toBe(NOTE);
  });

  it('is removed by saving blank text', async () => {
    const services = await renderAbandonedSummary();
    typeNote(NOTE);
    await pressControl('Save note');
    typeNote('  ');
    await pressControl('Save note');
    expect(await findStoredNote(services)).toBeNull();
  });

  it('survives late steps that arrive while typing', async () => {
    const services = await renderAbandonedSummary();
    typeNote(NOTE);
    await setDeviceState(services, { todaySteps: 10050 });
    await advanceTime(10_000);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(NOTE);
  });

  it('stays in the field with an error when the write fails', async () => {
    const services = await renderAbandonedSummary();
    await setDeviceState(services, { databaseFault: 'write' });
    typeNote(NOTE);
    await pressControl('Done');
    await pressControl('Keep editing');
    expect(screen.getByText(/^Your note could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(NOTE);
  });

  it('can be discarded when the write keeps failing', async () => {
    const services = await renderAbandonedSummary();
    await setDeviceState(services, { databaseFault: 'write' });
    typeNote(NOTE);
    await pressControl('Done');
    await pressControl('Discard note');
    expect(getButton('Start Dynamic Walk')).toBeOnTheScreen();
  });

  it('is shown but not editable in the read-only summary', async () => {
    await renderReadOnlySummary({ note: NOTE });
    expect(screen.getByText(NOTE)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Note')).toBeNull();
  });
});

describe('the stride offer', () => {
  const THREE_WALKS = Array(3).fill(SHORT_STRIDE_WALK);

  it('does not appear after two measured walks', async () => {
    await renderCompletedSummary(THREE_WALKS.slice(1));
    expect(getButton('Done')).toBeOnTheScreen();
    expect(screen.queryByText(/Your stride/)).toBeNull();
  });

  it('changes the stride only when accepted', async () => {
    const services = await renderCompletedSummary(THREE_WALKS);
    expect(await findStoredStrideM(services)).toBe(0.75);
    await pressControl('Use 0.68 m');
    expect(await findStoredStrideM(services)).toBe(0.68);
  });

  it('disappears and keeps the stride when declined', async () => {
    const services = await renderCompletedSummary(THREE_WALKS);
    await pressControl('Keep 0.75 m');
    expect(screen.queryByText(/Your stride/)).toBeNull();
    expect(await findStoredStrideM(services)).toBe(0.75);
  });
});

describe('export', () => {
  it('shares a GPX file only when asked', async () => {
    const services = await renderReadOnlySummary({ note: NOTE });
    expect(listSharedFiles(services)).toEqual([]);
    await pressControl('Export GPX');
    expect(listSharedFiles(services)).toEqual([
      {
        fileName: 'longway-2027-01-09-0932.gpx',
        mimeType: 'application/gpx+xml',
        contents: expect.stringMatching(/<desc>Herons &lt;3 &amp; ducks 🦆<\/desc>.*<trkpt/s),
      },
    ]);
  });

  it('explains that a walk without a track has nothing to export', async () => {
    await renderReadOnlySummary({ walkedLine: [] });
    await pressControl('Export GPX');
    expect(screen.getByText(/No GPS track was recorded/)).toBeOnTheScreen();
  });

  it('reports a share sheet that fails to open', async () => {
    const services = await renderReadOnlySummary();
    jest.spyOn(services.shareSheet, 'shareFile').mockRejectedValue(new Error('Unavailable'));
    await pressControl('Export GPX');
    expect(screen.getByText(/could not be exported/)).toBeOnTheScreen();
  });
});
