import { createStore } from 'zustand/vanilla';
import { INITIAL_DEVICE_STATE, type DeviceState } from '../../dev/device/deviceState';
import { createSimulatedServices } from '../../dev/device/simulatedServices';
import type { LonLat } from '../../src/lib/types';
import { createSeededRandom } from '../seededRandom';
import { createSqlJsDatabase, type SqlJsDatabase } from '../sqlJsDatabase';
import { fakeMap } from './fakeMap';

const RANDOM_SEED = 1;

/**
 * Every member of `Services`, on a simulated phone with both permissions granted. Rendering the
 * app again with the same services stands for a restart: the stored data stays.
 */
export function createFakeServices(initialState: Partial<DeviceState> = {}) {
  const store = createStore<DeviceState>(() => ({
    ...INITIAL_DEVICE_STATE,
    stepPermission: 'granted',
    locationPermission: 'granted',
    ...initialState,
  }));
  let database: Promise<SqlJsDatabase> | undefined;
  const getDatabase = () => (database ??= createSqlJsDatabase());
  const services = createSimulatedServices(store, getDatabase);

  function moveTo(position: LonLat) {
    store.setState({ position });
    services.location.emitFix();
  }

  return {
    ...services,
    map: fakeMap,
    random: createSeededRandom(RANDOM_SEED),
    device: {
      getState: store.getState,
      setState: store.setState,
      /** The database behind `openDatabase`, unaffected by `databaseFault`. */
      getDatabase,
      moveTo,
      /** Emits a fix at each point of `path`, advancing Jest's fake timers before each. */
      async replayPath(path: LonLat[], intervalMs = 1000) {
        for (const position of path) {
          await jest.advanceTimersByTimeAsync(intervalMs);
          moveTo(position);
        }
      },
    },
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
