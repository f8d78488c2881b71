import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test('the app fills a narrow window, with the control panel below it', async ({
  page,
  preview,
}) => {
  await page.setViewportSize({ width: 390, height: 800 });
  const panel = page.getByRole('complementary', { name: 'Preview controls' });

  expect(await preview.app.boundingBox()).toEqual({ x: 0, y: 0, width: 390, height: 800 });
  await expect(panel).not.toBeInViewport({ ratio: 0.01 });
  await page.getByRole('link', { name: 'Controls' }).click();
  await expect(panel).toBeInViewport({ ratio: 0.3 });
});

test('the control panel sets the steps that Home shows', async ({ page, preview }) => {
  await preview.skipOnboarding();

  await page.getByLabel('Today’s steps').fill('7500');

  await expect.poll(() => preview.readStat('steps to go')).toBe('2,500');
});

test('the control panel resets the preview to a first visit', async ({ page, preview }) => {
  await preview.skipOnboarding({ todaySteps: 7500 });

  await page.getByRole('button', { name: 'Reset everything' }).click();

  await preview.expectText('Take the long way home');
  await expect(page.getByLabel('Today’s steps')).toHaveValue('6000');
});

test('the control panel moves the walker to a typed latitude and longitude', async ({
  page,
  preview,
}) => {
  await page.getByLabel('Position').fill('49.2827, -123.1207');
  await page.keyboard.press('Enter');

  expect((await preview.getState()).position).toEqual([-123.1207, 49.2827]);
});
