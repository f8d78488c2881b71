import { geolocationMock, permissionsMock } from '../../../test/nativeMocks/location';
import { createLocationSource, MAX_FIX_AGE_MS } from './locationSource';

let location;
let subscriptions;

function subscribe() {
  const subscription = { onFix: jest.fn(), onError: jest.fn(), unsubscribe: null };
  subscription.unsubscribe = location.watch(subscription.onFix, subscription.onError);
  subscriptions.push(subscription);
  return subscription;
}

beforeEach(() => {
  location = createLocationSource();
  subscriptions = [];
});
afterEach(() => subscriptions.forEach(({ unsubscribe }) => unsubscribe()));

describe('permission', () => {
  it.each([
    ['denied', 'full', 'undetermined'],
    ['blocked', 'full', 'denied'],
    ['unavailable', 'full', 'denied'],
    ['granted', 'reduced', 'approximate'],
    ['granted', 'full', 'granted'],
  ])('maps status %s with %s accuracy to %s', async (status, accuracy, expected) => {
    Object.assign(permissionsMock, { status, accuracy });

    expect(await location.permissionState()).toBe(expected);
  });

  it('reports an approximate grant without a second prompt', async () => {
    permissionsMock.status = 'denied';
    permissionsMock.promptAnswer = { status: 'granted', accuracy: 'reduced' };

    expect(await location.requestPermission()).toBe('approximate');
    expect(permissionsMock.purposeKey).toBeNull();
  });

  it('asks for precise location when only approximate location is granted', async () => {
    permissionsMock.accuracy = 'reduced';

    expect(await location.requestPermission()).toBe('granted');
    expect(permissionsMock.purposeKey).toBe('Guidance');
  });

  it('settles a request when the permission is already refused', async () => {
    permissionsMock.status = 'blocked';

    expect(await location.requestPermission()).toBe('denied');
  });

  it("opens the app's page in Settings", async () => {
    await location.openSettings();

    expect(permissionsMock.openedSettingsPage).toBe('application');
  });
});

describe('watch', () => {
  it('is foreground only and never prompts by itself', () => {
    expect(geolocationMock.configuration).toEqual({
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
      skipPermissionRequests: true,
    });
  });

  it('overrides the 100 m distance filter and accuracy', () => {
    subscribe();

    expect(geolocationMock.watchOptions).toEqual({ distanceFilter: 0, enableHighAccuracy: true });
  });

  it('emits a fix with a whole-millisecond timestamp', () => {
    const { onFix } = subscribe();
    const t = Date.now();

    geolocationMock.emitPosition({
      latitude: 53.5,
      longitude: 13.2,
      accuracy: 8,
      timestamp: t + 0.3,
    });

    expect(onFix).toHaveBeenCalledWith({ lat: 53.5, lon: 13.2, accuracyM: 8, t });
  });

  it('drops a fix with negative accuracy', () => {
    const { onFix } = subscribe();

    geolocationMock.emitPosition({ accuracy: -1 });

    expect(onFix).not.toHaveBeenCalled();
  });

  it('drops a stale cached fix', () => {
    const { onFix } = subscribe();

    geolocationMock.emitPosition({ timestamp: Date.now() - MAX_FIX_AGE_MS - 1 });

    expect(onFix).not.toHaveBeenCalled();
  });

  it('keeps emitting after a transient error', () => {
    const { onFix, onError } = subscribe();

    geolocationMock.emitError(2, 'Unable to retrieve location.');
    geolocationMock.emitPosition();

    expect(onError.mock.calls[0][0].message).toContain('code 2');
    expect(onFix).toHaveBeenCalledTimes(1);
  });

  it('serves overlapping subscribers from one native watch', () => {
    const first = subscribe();
    const second = subscribe();
    first.unsubscribe();
    const third = subscribe();

    geolocationMock.emitPosition();

    expect([first, second, third].map(({ onFix }) => onFix.mock.calls.length)).toEqual([0, 1, 1]);
    expect(geolocationMock.startCount).toBe(1);
  });

  it('stops Core Location when the last subscriber leaves', () => {
    subscribe().unsubscribe();

    expect(geolocationMock.watchOptions).toBeNull();
  });

  it('ignores a repeated unsubscribe', () => {
    const first = subscribe();
    first.unsubscribe();
    const second = subscribe();

    first.unsubscribe();
    geolocationMock.emitPosition();

    expect(second.onFix).toHaveBeenCalledTimes(1);
  });
});
