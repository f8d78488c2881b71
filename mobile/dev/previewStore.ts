import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { INITIAL_DEVICE_STATE, type DeviceState } from './device/deviceState';
import type { PhoneModel } from './phone/phoneModels';

export interface PreviewState extends DeviceState {
  phoneModel: PhoneModel;
  hasKeyboard: boolean;
  hasMapTiles: boolean;
  isRouterFake: boolean;
  /** Makes route planning reproducible. Read at page load. */
  randomSeed: number | null;
  isWalking: boolean;
  isOffRoute: boolean;
  speedMps: number;
  /** The walk and phase to which `legLengthM` and `progressM` refer. */
  legKey: string | null;
  legLengthM: number;
  progressM: number;
  isStepCountLagging: boolean;
  /** Steps walked that have not reached `todaySteps`. */
  pendingSteps: number;
}

const INITIAL_PREVIEW_STATE: PreviewState = {
  ...INITIAL_DEVICE_STATE,
  phoneModel: '393x852',
  hasKeyboard: false,
  hasMapTiles: true,
  isRouterFake: false,
  randomSeed: null,
  isWalking: false,
  isOffRoute: false,
  speedMps: 14,
  legKey: null,
  legLengthM: 0,
  progressM: 0,
  isStepCountLagging: false,
  pendingSteps: 0,
};

/** The simulated phone. A page load stands for an app launch, so only process state is reset. */
export const previewStore = createStore<PreviewState>()(
  persist(() => INITIAL_PREVIEW_STATE, {
    name: 'longway-preview',
    partialize: state => ({ ...state, events: [], isForeground: true, isKeptAwake: false }),
  }),
);

/** Applies `change` as another app would: this app leaves the foreground, then returns to it. */
export function setStateInBackground(change: Partial<PreviewState>): void {
  const { isForeground } = previewStore.getState();
  previewStore.setState({ ...change, isForeground: false });
  previewStore.setState({ isForeground });
}
