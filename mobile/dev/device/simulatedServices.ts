import { useStore } from 'zustand';
import type { Services } from '../../src/device/services';
import type { StepSource, Unsubscribe } from '../../src/device/types';
import type { SqlDatabase } from '../../src/storage/sqlDatabase';
import { createFakeRouter, type FakeRouter } from '../fakeRouter';
import { recordEvent, type DeviceState, type DeviceStore } from './deviceState';
import { createSimulatedLocation, type SimulatedLocation } from './simulatedLocation';

export interface SimulatedServices extends Omit<Services, 'map' | 'random'> {
  location: SimulatedLocation;
  router: FakeRouter;
}

async function waitUntilReadable(store: DeviceStore, name: 'health' | 'database'): Promise<void> {
  while (store.getState().blockedStore === name) {
    await new Promise<void>(resolve => {
      const unsubscribe = store.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }
}

function createSimulatedSteps(store: DeviceStore): StepSource {
  return {
    async todaySteps() {
      await waitUntilReadable(store, 'health');
      const { isHealthStoreFailing, stepPermission, todaySteps } = store.getState();
      if (isHealthStoreFailing) {
        throw new Error('Simulated health store failure');
      }
      // HealthKit reports a refused read permission as an empty store.
      return stepPermission === 'granted' ? Math.floor(todaySteps) : 0;
    },
    permissionState: async () => store.getState().stepPermission,
    async requestPermission() {
      if (store.getState().stepPermission === 'undetermined') {
        store.setState(state => ({ stepPermission: state.stepPermissionAnswer }));
      }
      return store.getState().stepPermission;
    },
    openSettings: async () => recordEvent(store, { kind: 'settings', page: 'steps' }),
  };
}

function subscribeToFlag(
  store: DeviceStore,
  flag: 'isOnline' | 'isForeground',
  onChange: (value: boolean) => void,
): Unsubscribe {
  return store.subscribe((state, previousState) => {
    if (state[flag] !== previousState[flag]) {
      onChange(state[flag]);
    }
  });
}

async function openFaultyDatabase(
  store: DeviceStore,
  openDatabase: () => Promise<SqlDatabase>,
): Promise<SqlDatabase> {
  function throwOnFault(operation: DeviceState['databaseFault']): void {
    if (store.getState().databaseFault === operation) {
      throw new Error(`Simulated database ${operation} failure`);
    }
  }

  throwOnFault('open');
  const database = await openDatabase();
  return {
    async query(sql, parameters) {
      await waitUntilReadable(store, 'database');
      throwOnFault('read');
      return database.query(sql, parameters);
    },
    async batch(statements) {
      throwOnFault('write');
      return database.batch(statements);
    },
  };
}

/** Device services that read their inputs from `store` and record their outputs in it. */
export function createSimulatedServices(
  store: DeviceStore,
  openDatabase: () => Promise<SqlDatabase>,
): SimulatedServices {
  return {
    steps: createSimulatedSteps(store),
    location: createSimulatedLocation(store),
    connectivity: {
      isOnline: async () => store.getState().isOnline,
      subscribe: onChange => subscribeToFlag(store, 'isOnline', onChange),
    },
    lifecycle: { subscribe: onChange => subscribeToFlag(store, 'isForeground', onChange) },
    keyValueStore: {
      getItem: async key => store.getState().keyValueItems[key] ?? null,
      setItem: async (key, value) =>
        store.setState(state => ({ keyValueItems: { ...state.keyValueItems, [key]: value } })),
      clear: async () => store.setState({ keyValueItems: {} }),
    },
    speech: {
      speak: async text => recordEvent(store, { kind: 'speech', text }),
      // A recorded utterance has no duration, so none is ever in progress.
      stop: async () => {},
    },
    haptics: { play: cue => recordEvent(store, { kind: 'haptic', cue }) },
    display: { setKeepAwake: isKeptAwake => store.setState({ isKeptAwake }) },
    shareSheet: { shareFile: async file => recordEvent(store, { kind: 'share', file }) },
    externalMaps: {
      openWalkingDirections: async destination =>
        recordEvent(store, { kind: 'directions', destination }),
    },
    router: createFakeRouter(() => {
      const { isOnline, routerDelayMs, routerFailure } = store.getState();
      return { delayMs: routerDelayMs, failure: isOnline ? routerFailure : 'unreachable' };
    }),
    useFontScale: () => useStore(store, state => state.fontScale),
    openDatabase: () => openFaultyDatabase(store, openDatabase),
  };
}
