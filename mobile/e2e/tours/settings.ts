import { expect } from '@playwright/test';
import type { PreviewPage } from '../support/previewPage';
import type { Tour } from './tour';

async function holdUntilDisabled(preview: PreviewPage, buttonName: string): Promise<void> {
  await preview.getButton(buttonName).hover();
  await preview.page.mouse.down();
  await expect(preview.getButton(buttonName)).toBeDisabled();
  // Chromium sends no mouseup to a disabled button, so release outside it.
  await preview.page.mouse.move(0, 0);
  await preview.page.mouse.up();
}

export const tourSettings: Tour = async (preview, visit) => {
  await preview.addSampleHistory();
  await preview.press('Settings');
  await preview.app.getByRole('radio', { name: 'mi' }).click();
  await visit('settings-miles', '29.5 in');
  await preview.press('Back', 'History');
  await visit('history-miles', / mi\b/);
  await preview.press('Back', 'Settings');
  await preview.app.getByRole('radio', { name: 'km' }).click();

  await holdUntilDisabled(preview, 'Increase daily goal');
  await holdUntilDisabled(preview, 'Decrease stride');
  await visit('settings-stepper-limits', '20,000');
  await preview.press('Delete all data');
  await visit('settings-delete-confirmation', 'Delete everything');
};
