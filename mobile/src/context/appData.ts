import type { Services } from '../device/services';
import { createPersistedStore, type PersistedStore } from '../lib/persistedStore';
import { DAILY_GOAL_RANGE, STRIDE_RANGE_M } from '../lib/settingRanges';
import type { Preferences, Settings } from '../lib/types';
import { createWalkSession } from '../session/createWalkSession';
import type { WalkSession } from '../session/types';
import { openRepositories } from '../storage/repositories';
import type { Repositories } from '../storage/types';

export const PREFERENCES_KEY = 'preferences';

const DEFAULT_PREFERENCES: Preferences = {
  strategy: 'auto',
  theme: 'auto',
  isSpeechEnabled: true,
  isHapticsEnabled: true,
};

/** Onboarding sets the home point before any screen reads it. */
const DEFAULT_SETTINGS: Settings = {
  dailyGoal: DAILY_GOAL_RANGE.defaultValue,
  strideM: STRIDE_RANGE_M.defaultValue,
  homeLat: 0,
  homeLon: 0,
  units: 'km',
  onboarded: false,
};

export interface AppData {
  repositories: Repositories;
  settingsStore: PersistedStore<Settings>;
  preferencesStore: PersistedStore<Preferences>;
  session: WalkSession;
  isWalkRestored: boolean;
  /** Erases the database and the preferences, which returns the app to onboarding. */
  deleteAllData(): Promise<void>;
}

/** Opens the stored data, discards an unstarted plan and reopens an interrupted walk. */
export async function loadAppData(services: Services): Promise<AppData> {
  const { keyValueStore } = services;
  const repositories = await openRepositories(await services.openDatabase());
  await repositories.walks.deletePlanned();

  const settingsStore = createPersistedStore(
    (await repositories.settings.find()) ?? DEFAULT_SETTINGS,
    settings => repositories.settings.save(settings),
  );
  const storedPreferences = (await keyValueStore.getItem(PREFERENCES_KEY)) ?? '{}';
  const preferencesStore = createPersistedStore<Preferences>(
    { ...DEFAULT_PREFERENCES, ...JSON.parse(storedPreferences) },
    preferences => keyValueStore.setItem(PREFERENCES_KEY, JSON.stringify(preferences)),
  );
  const session = createWalkSession({
    services,
    repositories,
    getSettings: settingsStore.getState,
    getPreferences: preferencesStore.getState,
  });

  return {
    repositories,
    settingsStore,
    preferencesStore,
    session,
    isWalkRestored: await session.restore(),
    async deleteAllData() {
      await keyValueStore.clear();
      preferencesStore.reset(DEFAULT_PREFERENCES);
      try {
        await repositories.deleteAllData();
      } finally {
        // Compacting the file can fail after the rows are gone.
        settingsStore.reset((await repositories.settings.find()) ?? DEFAULT_SETTINGS);
      }
    },
  };
}
