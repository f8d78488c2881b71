import { netInfoMock } from '../../../test/nativeMocks/netInfo';
import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

const PROBE_INTERVAL_MS = 60_000;

beforeEach(() => {
  jest.useFakeTimers();
  global.fetch = jest.fn().mockResolvedValue({ status: 204 });
});
afterEach(async () => {
  await jest.advanceTimersByTimeAsync(0);
  jest.useRealTimers();
});

it.each([
  ['wifi', true],
  ['cellular', true],
  ['unknown', true],
  ['none', false],
])('reads connection type %s as isOnline = %s', async (type, expected) => {
  netInfoMock.type = type;

  expect(await createConnectivity().isOnline()).toBe(expected);
});

it('sees a change that happened while the app was suspended', async () => {
  const connectivity = createConnectivity();
  await connectivity.isOnline();

  netInfoMock.type = 'none';

  expect(await connectivity.isOnline()).toBe(false);
});

it('notifies a subscriber only when the online state changes', async () => {
  const connectivity = createConnectivity();
  await connectivity.isOnline();
  const onChange = jest.fn();
  const unsubscribe = connectivity.subscribe(onChange);

  ['cellular', 'none', 'none', 'wifi'].forEach(type => netInfoMock.emitChange(type));
  unsubscribe();
  netInfoMock.emitChange('none');

  expect(onChange.mock.calls.flat()).toEqual([true, false, true]);
});

describe('the reachability probe', () => {
  it("runs with NetInfo's defaults", async () => {
    NetInfo.configure({});

    await NetInfo.refresh();

    expect(fetch.mock.lastCall[0]).toContain('google.com');
  });

  it('makes no request through the adapter', async () => {
    await createConnectivity().isOnline();
    await jest.advanceTimersByTimeAsync(2 * PROBE_INTERVAL_MS);

    expect(fetch).not.toHaveBeenCalled();
  });
});
