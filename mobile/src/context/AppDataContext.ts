import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { PersistedStore } from '../lib/persistedStore';
import type { Preferences, Settings } from '../lib/types';
import type { WalkSession } from '../session/types';
import type { Repositories } from '../storage/types';
import type { AppData } from './appData';
import { createRequiredContext } from './createRequiredContext';
import { useSnackbar } from './SnackbarContext';

/** Resolves to whether the change was saved. A failure is rolled back and shown to the walker. */
type Updater<Value> = (changes: Partial<Value>) => Promise<boolean>;

export const [AppDataContext, useAppData] = createRequiredContext<AppData>('AppDataContext');

export function useRepositories(): Repositories {
  return useAppData().repositories;
}

export function useWalkSession(): WalkSession {
  return useAppData().session;
}

function useUpdater<Value>(store: PersistedStore<Value>): Updater<Value> {
  const showMessage = useSnackbar();
  return useCallback(
    async changes => {
      try {
        await store.update(changes);
        return true;
      } catch {
        showMessage('That change could not be saved. Free up some storage and try again.');
        return false;
      }
    },
    [store, showMessage],
  );
}

export function useSettings(): { settings: Settings; updateSettings: Updater<Settings> } {
  const { settingsStore } = useAppData();
  return { settings: useStore(settingsStore), updateSettings: useUpdater(settingsStore) };
}

export function usePreferences(): {
  preferences: Preferences;
  updatePreferences: Updater<Preferences>;
} {
  const { preferencesStore } = useAppData();
  return {
    preferences: useStore(preferencesStore),
    updatePreferences: useUpdater(preferencesStore),
  };
}
