import { installNativeModule } from './installNativeModule';

export const HK_ERROR = { restricted: 2, notDetermined: 5, databaseInaccessible: 6, noData: 11 };

const ISO_DATE_WITH_MILLISECONDS = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}(Z|[+-]\d{4})$/;

/** The messages of a German phone, which the library's comparison with English text misses. */
const LOCALISED_MESSAGES = {
  [HK_ERROR.restricted]: 'Gesundheitsdaten sind auf diesem Gerät eingeschränkt.',
  [HK_ERROR.notDetermined]: 'Autorisierung nicht festgelegt',
  [HK_ERROR.databaseInaccessible]: 'Auf geschützte Gesundheitsdaten kann nicht zugegriffen werden.',
  [HK_ERROR.noData]: 'Für das angegebene Prädikat sind keine Daten verfügbar.',
};

/** `RCTAppleHealthKit` with this repository's patch, which passes HealthKit's errors through. */
class HealthKitMock {
  authorization: 'not-determined' | 'allowed' | 'refused' = 'allowed';
  sheetAnswer: 'allowed' | 'refused' = 'allowed';
  /** Keyed by `Date.toDateString()`. */
  stepsByDay = new Map<string, number>();
  errorCode: number | null = null;
  isResponding = true;
  requestedPermissions = null;

  setSteps(date: Date, stepCount: number) {
    this.stepsByDay.set(date.toDateString(), stepCount);
  }

  /** Succeeds after a refusal too. */
  initHealthKit({ permissions }, callback) {
    if (this.errorCode) {
      callback({ message: `Error with HealthKit authorization: Code=${this.errorCode}` });
      return;
    }
    this.requestedPermissions = permissions;
    if (this.authorization === 'not-determined') {
      this.authorization = this.sheetAnswer;
    }
    callback(null, true);
  }

  getStepCount({ date }, callback) {
    if (!this.isResponding) {
      return;
    }
    if (!ISO_DATE_WITH_MILLISECONDS.test(date)) {
      callback({ message: 'could not parse date from options.date' });
      return;
    }
    const value = this.stepsByDay.get(new Date(date).toDateString());
    const code = this.getErrorCode(value);
    if (code) {
      callback({ code: `ECOM.APPLE.HEALTHKIT${code}`, message: LOCALISED_MESSAGES[code] });
    } else {
      callback(null, { value, startDate: date, endDate: date });
    }
  }

  getErrorCode(value) {
    if (this.errorCode) {
      return this.errorCode;
    }
    if (this.authorization === 'not-determined') {
      return HK_ERROR.notDetermined;
    }
    return this.authorization === 'refused' || value === undefined ? HK_ERROR.noData : null;
  }
}

export const healthKitMock = installNativeModule('AppleHealthKit', HealthKitMock);
