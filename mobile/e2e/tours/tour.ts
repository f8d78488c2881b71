import type { PreviewPage } from '../support/previewPage';

export type ColorScheme = 'light' | 'dark';

/** Leads the app from a first visit through a series of states, and calls `visit` in each. */
export type Tour = (
  preview: PreviewPage,
  visit: (stateName: string, expectedText?: string | RegExp) => Promise<void>,
) => Promise<void>;

/** Calls `inspect` for each state of `tour` in each of `colorSchemes`. */
export function runTour(
  tour: Tour,
  preview: PreviewPage,
  colorSchemes: ColorScheme[],
  inspect: (stateName: string, colorScheme: ColorScheme) => Promise<void>,
): Promise<void> {
  const { page } = preview;
  const schemeOrder = [...colorSchemes];
  return tour(preview, async (stateName, expectedText) => {
    if (expectedText) {
      await preview.expectText(expectedText);
    }
    await page.mouse.move(0, 0);
    await preview.waitForAnimations();
    await preview.runWithStoppedDate(async () => {
      // Reversing in place starts with the scheme that is already drawn.
      for (const colorScheme of schemeOrder.reverse()) {
        await page.emulateMedia({ colorScheme });
        await preview.waitForRendering();
        await inspect(stateName, colorScheme);
      }
    });
  });
}
