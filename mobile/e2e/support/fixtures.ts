import { expect, test as baseTest } from '@playwright/test';
import { PreviewPage } from './previewPage';

/** Opens the preview, and fails any test in which the page logs an error. */
export const test = baseTest.extend<{ preview: PreviewPage }>({
  async preview({ page }, provide) {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      // Chromium logs each 422, which is the server's answer for a bearing with no route.
      if (message.type() === 'error' && !message.text().includes('status of 422')) {
        errors.push(message.text());
      }
    });
    const preview = new PreviewPage(page);
    await preview.open();
    await provide(preview);
    expect(errors, 'console errors').toEqual([]);
  },
});
