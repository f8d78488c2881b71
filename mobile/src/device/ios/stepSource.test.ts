import { Linking } from 'react-native';
import { healthKitMock, HK_ERROR } from '../../../test/nativeMocks/healthKit';
import { QUERY_TIMEOUT_MS, stepSource } from './stepSource';

const getJanuaryDate = day => new Date(2027, 0, day, 0, 5);

beforeEach(() => jest.useFakeTimers({ now: getJanuaryDate(10) }));
afterEach(() => jest.useRealTimers());

describe('todaySteps', () => {
  it('rounds a fractional count down', async () => {
    healthKitMock.setSteps(getJanuaryDate(10), 6000.7);

    expect(await stepSource.todaySteps()).toBe(6000);
  });

  it("reads 0, not yesterday's total, on an empty morning of a German phone", async () => {
    healthKitMock.setSteps(getJanuaryDate(9), 12_000);

    expect(await stepSource.todaySteps()).toBe(0);
  });

  it('rejects while the phone is locked', async () => {
    healthKitMock.errorCode = HK_ERROR.databaseInaccessible;

    await expect(stepSource.todaySteps()).rejects.toThrow('ECOM.APPLE.HEALTHKIT6');
  });

  it('rejects when the callback never fires', async () => {
    healthKitMock.isResponding = false;

    const reading = stepSource.todaySteps();
    jest.advanceTimersByTime(QUERY_TIMEOUT_MS);

    await expect(reading).rejects.toThrow('exceeded 10000 ms');
  });
});

describe('permissionState', () => {
  it('is undetermined before the first request', async () => {
    healthKitMock.authorization = 'not-determined';

    expect(await stepSource.permissionState()).toBe('undetermined');
  });

  it('is granted when the latest steps are 7 days old', async () => {
    healthKitMock.setSteps(getJanuaryDate(3), 40);

    expect(await stepSource.permissionState()).toBe('granted');
  });

  it('is denied when the latest steps are 8 days old', async () => {
    healthKitMock.setSteps(getJanuaryDate(2), 40);

    expect(await stepSource.permissionState()).toBe('denied');
  });

  it('is denied when a device profile restricts Health', async () => {
    healthKitMock.errorCode = HK_ERROR.restricted;

    expect(await stepSource.permissionState()).toBe('denied');
  });

  it('does not report a locked phone as a denial', async () => {
    healthKitMock.errorCode = HK_ERROR.databaseInaccessible;

    await expect(stepSource.permissionState()).rejects.toThrow('getStepCount failed');
  });
});

describe('requestPermission', () => {
  beforeEach(() => {
    healthKitMock.authorization = 'not-determined';
    healthKitMock.setSteps(getJanuaryDate(10), 6000);
  });

  it('asks to read steps and nothing else', async () => {
    await stepSource.requestPermission();

    expect(healthKitMock.requestedPermissions).toEqual({ read: ['StepCount'], write: [] });
  });

  it('is granted once steps can be read', async () => {
    expect(await stepSource.requestPermission()).toBe('granted');
  });

  it('is denied after a refusal that HealthKit reports as success', async () => {
    healthKitMock.sheetAnswer = 'refused';

    expect(await stepSource.requestPermission()).toBe('denied');
  });

  it('rejects when the sheet cannot be shown', async () => {
    healthKitMock.errorCode = HK_ERROR.restricted;

    await expect(stepSource.requestPermission()).rejects.toThrow('initHealthKit failed');
  });
});

it('opens the Health app for the access switch', async () => {
  await stepSource.openSettings();

  expect(Linking.openURL).toHaveBeenCalledWith('x-apple-health://');
});
