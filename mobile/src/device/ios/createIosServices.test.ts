import '../../../test/nativeMocks';
import { NativeModules } from 'react-native';
import { buildConfig } from '../../../test/nativeMocks/buildConfig';
import { networkingMock } from '../../../test/nativeMocks/networking';
import { createIosServices } from './createIosServices';

async function captureRouteRequest() {
  networkingMock.answerRequest = () => ({ geometry: [] });
  await createIosServices().router.requestRoute({ from: [13.26, 53.55], to: [13.27, 53.56] });
  return networkingMock.requests[0];
}

afterEach(() => jest.restoreAllMocks());

describe('a debug build', () => {
  it('calls port 5001 of the machine that runs Metro', async () => {
    expect((await captureRouteRequest()).url).toBe('http://192.168.1.20:5001/route');
  });

  it('calls localhost when it runs its embedded bundle', async () => {
    jest
      .spyOn(NativeModules.SourceCode, 'getConstants')
      .mockReturnValue({ scriptURL: 'file:///Longway.app/main.jsbundle' });

    expect((await captureRouteRequest()).url).toBe('http://localhost:5001/route');
  });

  it('prefers the configured address', async () => {
    buildConfig.ROUTING_SERVER_URL = 'http://studio.local:6000';

    expect((await captureRouteRequest()).url).toBe('http://studio.local:6000/route');
  });
});

describe('a release build', () => {
  beforeEach(() => jest.replaceProperty(global, '__DEV__', false));

  it('calls the configured HTTPS address', async () => {
    buildConfig.ROUTING_SERVER_URL = 'https://routes.example.com/v1';

    expect((await captureRouteRequest()).url).toBe('https://routes.example.com/v1/route');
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

  expect(headers).toEqual({
    accept: 'application/json, text/plain, */*',
    'accept-language': 'en',
    'content-type': 'application/json',
    'user-agent': 'Longway',
  });
});

it('sends and stores no cookies', async () => {
  expect((await captureRouteRequest()).withCredentials).toBe(false);
});

it('reads a stored preference until the store is cleared', async () => {
  const { keyValueStore } = createIosServices();

  await keyValueStore.setItem('theme', 'dark');
  expect(await keyValueStore.getItem('theme')).toBe('dark');
  await keyValueStore.clear();

  expect(await keyValueStore.getItem('theme')).toBeNull();
});
