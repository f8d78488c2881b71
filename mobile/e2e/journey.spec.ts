import { expect } from '@playwright/test';
import { test } from './support/fixtures';

const OUTBOUND_BLUE = /#1f66e5/;
const RETURN_ORANGE = /#e8690f/;

test('a new walker plans a route, walks out and home, and finds it in History after a reload', async ({
  preview,
}) => {
  await test.step('onboarding leads to 4,000 steps to go', async () => {
    await preview.completeOnboarding();
    await expect.poll(() => preview.readStat('steps to go')).toBe('4,000');
  });

  const plannedKm = await test.step('the plan has a blue and an orange leg', async () => {
    await preview.press('Start Dynamic Walk');
    await preview.expectText('new routes left');
    await expect(preview.getMap()).toHaveAttribute('data-line-colors', OUTBOUND_BLUE);
    await expect(preview.getMap()).toHaveAttribute('data-line-colors', RETURN_ORANGE);
    const distanceKm = parseFloat(await preview.readStat('distance'));
    expect(Math.abs(distanceKm - 3)).toBeLessThanOrEqual(0.45);
    expect(parseFloat(await preview.readStat('overlap'))).toBeLessThanOrEqual(30);
    return distanceKm;
  });

  await test.step('guidance leads out and home by named streets', async () => {
    await preview.press('Start');
    await preview.expectText('1 Outbound');
    await preview.walkUntil('Head home');
    await preview.advanceClock(10);
    await preview.expectText('2 Return');
    await preview.walkUntil('Export GPX');
    expect((await preview.getState()).events).toContainEqual({
      kind: 'speech',
      text: expect.stringMatching(/(left|right) onto \p{Lu}/u),
    });
  });

  await test.step('the Summary shows the planned distance as walked', async () => {
    await preview.expectText('Completed');
    expect(parseFloat(await preview.readStat('distance')) / plannedKm).toBeCloseTo(1, 1);
    await preview.press('Done');
  });

  await test.step('History lists the walk after a reload', async () => {
    await preview.relaunch();
    await preview.press('History');
    await expect(preview.getButton(/^Today, 9:3\d, .* Completed$/)).toBeVisible();
  });
});

test('a reload in the middle of a walk reopens it with its progress', async ({ preview }) => {
  await preview.skipOnboarding();
  await preview.startWalk();
  const initialDistance = await preview.readStat('in total');
  await preview.walkFor(300);
  await preview.advanceClock(20);
  const readProgress = () => Promise.all([preview.readStat('in total'), preview.readStat('steps')]);
  const progress = await readProgress();
  expect(progress[0]).not.toBe(initialDistance);

  await preview.relaunch();

  await preview.expectText('1 Outbound');
  await expect.poll(readProgress).toEqual(progress);
});

test('swiping the only walk and confirming deletes it for good', async ({ preview }) => {
  await preview.addSampleHistory({ walks: [{ daysAgo: 1, time: '17:05', targetSteps: 2000 }] });
  await preview.press('History');

  await preview.drag(preview.getButton(/^Yesterday/), -150);
  await preview.press('Delete', 'Delete walk');

  await preview.expectText('No walks yet');
  await preview.relaunch();
  await preview.press('History');
  await preview.expectText('No walks yet');
});
