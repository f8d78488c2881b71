import type { RoutingClient } from '../src/api/routingClient';
import { getHomePoint } from '../src/lib/geometry';
import { DAILY_GOAL_RANGE, STRIDE_RANGE_M } from '../src/lib/settingRanges';
import type { Repositories } from '../src/storage/types';
import type { BrowserDatabase } from './browserDatabase';
import { previewStore } from './previewStore';
import { addSampleHistory, type SampleHistoryOptions } from './sampleHistory';

/** Each action changes stored data behind the app's caches, so a page reload must follow. */
export interface PreviewActions {
  /** Stores the default settings, with home at the walker's position, and grants permissions. */
  skipOnboarding(): Promise<void>;
  /** Also skips onboarding if it is unfinished. */
  addSampleHistory(options?: Pick<SampleHistoryOptions, 'strideM' | 'walks'>): Promise<void>;
  reset(): Promise<void>;
}

export function createPreviewActions(
  database: BrowserDatabase,
  repositories: Repositories,
  router: RoutingClient,
): PreviewActions {
  async function skipOnboarding(): Promise<void> {
    const [homeLon, homeLat] = previewStore.getState().position;
    previewStore.setState({ stepPermission: 'granted', locationPermission: 'granted' });
    await repositories.settings.save({
      dailyGoal: DAILY_GOAL_RANGE.defaultValue,
      strideM: STRIDE_RANGE_M.defaultValue,
      homeLon,
      homeLat,
      units: 'km',
      onboarded: true,
    });
  }

  return {
    skipOnboarding,
    async addSampleHistory(options) {
      const settings = await repositories.settings.find();
      if (!settings) {
        await skipOnboarding();
      }
      const home = settings ? getHomePoint(settings) : previewStore.getState().position;
      await addSampleHistory({ ...options, repositories, router, home });
    },
    async reset() {
      await database.deleteFile();
      previewStore.setState(previewStore.getInitialState());
    },
  };
}
