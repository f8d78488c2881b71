import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { test } from './support/fixtures';
import type { PreviewPage } from './support/previewPage';
import { tourMainPath } from './tours/mainPath';
import { runTour } from './tours/tour';

const MIN_TOUCH_TARGET = 44;
const CONTROL_SELECTOR = 'textarea, input, [role=button], [role=link], [role=radio], [role=switch]';

async function listSeriousViolations(page: Page): Promise<string[]> {
  // A closed dialog leaves an empty portal over the screen, under which axe measures no contrast.
  await page.addStyleTag({ content: 'main [class*=pointerEvents]:empty { display: none }' });
  const { passes, violations } = await new AxeBuilder({ page })
    .include('main')
    .setLegacyMode()
    .analyze();
  expect(passes.map(({ id }) => id)).toContain('color-contrast');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`));
}

async function listSmallTargets({ app }: PreviewPage): Promise<string[]> {
  const targets = await app
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((controls: HTMLElement[]) =>
      controls.map(({ ariaLabel, innerText, offsetWidth, offsetHeight }) => ({
        name: ariaLabel ?? innerText,
        size: [offsetWidth, offsetHeight],
      })),
    );
  expect(targets.length).toBeGreaterThan(0);
  return targets
    .filter(({ size }) => Math.min(...size) < MIN_TOUCH_TARGET)
    .map(({ name, size }) => `${name}: ${size.join(' x ')}`);
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('no screen has a serious axe finding or a touch target under 44 pt, light or dark', async ({
  page,
  preview,
}) => {
  await runTour(tourMainPath, preview, ['light', 'dark'], async (stateName, colorScheme) => {
    const label = `${stateName}, ${colorScheme}`;
    expect.soft(await listSeriousViolations(page), `axe findings in ${label}`).toEqual([]);
    expect.soft(await listSmallTargets(preview), `small targets in ${label}`).toEqual([]);
  });
});
