import path from 'node:path';
import type { PreviewState } from '../dev/previewStore';
import { test } from './support/fixtures';
import { tourHistory } from './tours/history';
import { tourHome } from './tours/home';
import { tourMainPath } from './tours/mainPath';
import { tourLongStreetName, tourNavigation } from './tours/navigation';
import { tourLaunch, tourOnboarding } from './tours/onboarding';
import { tourRouteErrors, tourRoutePlanning, tourRouteVariants } from './tours/routePreview';
import { tourSettings } from './tours/settings';
import { tourStrideOffer, tourSummary } from './tours/summary';
import { runTour, type ColorScheme, type Tour } from './tours/tour';

const OUTPUT_DIRECTORY = path.join(__dirname, '../screenshots');

const LAYOUT_TOURS = { 'main path': tourMainPath, 'long street name': tourLongStreetName };
const ALL_TOURS = {
  ...LAYOUT_TOURS,
  launch: tourLaunch,
  onboarding: tourOnboarding,
  home: tourHome,
  'route planning': tourRoutePlanning,
  'route variants': tourRouteVariants,
  'route errors': tourRouteErrors,
  navigation: tourNavigation,
  summary: tourSummary,
  'stride offer': tourStrideOffer,
  history: tourHistory,
  settings: tourSettings,
};

function defineCaptures(
  variant: string,
  state: Partial<PreviewState>,
  tours: Record<string, Tour>,
  colorSchemes: ColorScheme[],
): void {
  for (const [tourName, tour] of Object.entries(tours)) {
    test(`${variant} ${tourName}`, async ({ page, preview }) => {
      await preview.setState(state);
      await runTour(tour, preview, colorSchemes, async (stateName, colorScheme) => {
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, variant, `${stateName}.${colorScheme}.png`),
          clip: (await page.getByTestId('phone').boundingBox())!,
        });
      });
    });
  }
}

defineCaptures('393x852', {}, ALL_TOURS, ['light', 'dark']);
defineCaptures('375x667', { phoneModel: '375x667' }, LAYOUT_TOURS, ['light']);
defineCaptures('430x932', { phoneModel: '430x932' }, LAYOUT_TOURS, ['light']);
defineCaptures('large-text', { phoneModel: '375x667', fontScale: 1.5 }, LAYOUT_TOURS, ['light']);
