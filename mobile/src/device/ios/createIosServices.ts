import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { NativeModules, useWindowDimensions } from 'react-native';
import Config from 'react-native-config';
import { createRoutingClient } from '../../api/routingClient';
import type { Services } from '../services';
import { appleMaps } from './appleMaps';
import { createConnectivity } from './connectivity';
import { openDatabase } from './database';
import { display } from './display';
import { externalMaps } from './externalMaps';
import { haptics } from './haptics';
import { lifecycle } from './lifecycle';
import { createLocationSource } from './locationSource';
import { getDebugServerUrl, getReleaseServerUrl } from './serverUrl';
import { shareSheet } from './shareSheet';
import { speech } from './speech';
import { stepSource } from './stepSource';

// The values that iOS would send reveal the system version and the phone's languages.
const REQUEST_HEADERS = { 'User-Agent': 'Longway', 'Accept-Language': 'en' };

function getServerUrl(): string {
  return __DEV__
    ? getDebugServerUrl(
        Config.ROUTING_SERVER_URL,
        NativeModules.SourceCode.getConstants().scriptURL,
      )
    : getReleaseServerUrl(Config.ROUTING_SERVER_URL);
}

function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

export function createIosServices(): Services {
  return {
    steps: stepSource,
    location: createLocationSource(),
    connectivity: createConnectivity(),
    lifecycle,
    keyValueStore: createAsyncStorage('preferences'),
    speech,
    haptics,
    display,
    shareSheet,
    externalMaps,
    map: appleMaps,
    router: createRoutingClient(getServerUrl(), REQUEST_HEADERS),
    openDatabase,
    random: Math.random,
    useFontScale,
  };
}
