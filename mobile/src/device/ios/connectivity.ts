import NetInfo, { type NetInfoState, NetInfoStateType } from '@react-native-community/netinfo';
import type { Connectivity } from '../types';

/** An unknown state counts as online, so that the request itself decides. */
function hasConnection({ type, isConnected }: NetInfoState): boolean {
  return type === NetInfoStateType.unknown || isConnected;
}

export function createConnectivity(): Connectivity {
  // Without this, NetInfo requests a Google URL every 60 s.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `fetch` returns a cached state, which misses changes made while the app was suspended.
    isOnline: () => NetInfo.refresh().then(hasConnection),
    subscribe(onChange) {
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener(state => {
        const isOnline = hasConnection(state);
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          onChange(isOnline);
        }
      });
    },
  };
}
