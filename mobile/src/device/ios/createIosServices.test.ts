import '../../../test/nativeMocks';
import axios from 'axios';
import { NativeModules } from 'react-native';
import { buildConfig } from '../../../test/nativeMocks/buildConfig';
import { createIosServices } from './createIosServices';

/** Returns axios's description of the request, which is never sent. */
async function captureRouteRequest() {
  const adapter = jest.fn(async config => ({ status: 200, data: { geometry: [] }, config }));
  jest.replaceProperty(axios.defaults, 'adapter', adapter);
  await createIosServices().router.requestRoute({ from: [13.26, 53.55], to: [13.27, 53.56] });
  return adapter.mock.calls[0][0];
}

// React Native's URL class differs from Node's.
global.URL = jest.requireActual('react-native/Libraries/Blob/URL').URL;

afterEach(() => jest.restoreAllMocks());

describe('a debug build', () => {
  it('calls port 5001 of the machine that runs Metro', async () => {
    expect((await captureRouteRequest()).baseURL).toBe('http://192.168.1.20:5001');
  });

  it('calls localhost when it runs its embedded bundle', async () => {
    jest
      .spyOn(NativeModules.SourceCode, 'getConstants')
      .mockReturnValue({ scriptURL: 'file:///Longway.app/main.jsbundle' });

    expect((await captureRouteRequest()).baseURL).toBe('http://localhost:5001');
  });

  it('prefers the configured address', async () => {
    buildConfig.ROUTING_SERVER_URL = 'http://studio.local:6000';

    expect((await captureRouteRequest()).baseURL).toBe('http://studio.local:6000');
  });
});

describe('a release build', () => {
  beforeEach(() => jest.replaceProperty(global, '__DEV__', false));

  it('calls the configured HTTPS address', async () => {
    buildConfig.ROUTING_SERVER_URL = 'https://routes.example.com/v1';

    expect((await captureRouteRequest()).baseURL).toBe('https://routes.example.com/v1');
  });

  it.each([undefined, '', 'http://routes.example.com', 'routes.example.com', 'https://'])(
    'refuses the address %p',
    serverUrl => {
      buildConfig.ROUTING_SERVER_URL = serverUrl;

      expect(createIosServices).toThrow('requires an https:// ROUTING_SERVER_URL');
    },
  );
});

it('replaces the request headers that describe the phone', async () => {
  const { headers } = await captureRouteRequest();

  expect(headers.toJSON()).toMatchObject({ 'User-Agent': 'Longway', 'Accept-Language': 'en' });
});

it('reads a stored preference until the store is cleared', async () => {
  const { keyValueStore } = createIosServices();

  await keyValueStore.setItem('theme', 'dark');
  expect(await keyValueStore.getItem('theme')).toBe('dark');
  await keyValueStore.clear();

  expect(await keyValueStore.getItem('theme')).toBeNull();
});
