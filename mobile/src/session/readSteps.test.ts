import moment from 'moment';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { setUpSessionClock } from '../../test/guidance/sessionDriver';
import { getLocalDay, readSteps } from './readSteps';

setUpSessionClock();

it('discards a reading during which midnight passed', async () => {
  jest.setSystemTime(new Date(2027, 0, 10, 23, 59, 59));
  const reading = readSteps(createFakeServices().steps);
  jest.setSystemTime(new Date(2027, 0, 11, 0, 0, 1));
  expect(await reading).toBeNull();
});

describe('on the 25-hour day on which daylight saving ends', () => {
  const CLOCK_CHANGE_MS = Date.parse('2027-10-31T01:00:00Z');
  const { updateOffset } = moment as any;

  // A Jest worker cannot change its time zone, so Berlin's is set through moment's own hook.
  beforeAll(() => {
    (moment as any).updateOffset = (time: moment.Moment) => {
      const offsetMinutes = time.valueOf() < CLOCK_CHANGE_MS ? 120 : 60;
      if (time.utcOffset() !== offsetMinutes) {
        time.utcOffset(offsetMinutes);
      }
    };
  });
  afterAll(() => {
    (moment as any).updateOffset = updateOffset;
  });

  it.each([
    ['2027-10-30T23:59:00+02:00', '2027-10-30'],
    ['2027-10-31T00:00:00+02:00', '2027-10-31'],
    ['2027-10-31T02:59:00+02:00', '2027-10-31'],
    ['2027-10-31T02:00:00+01:00', '2027-10-31'],
    ['2027-10-31T23:59:00+01:00', '2027-10-31'],
    ['2027-11-01T00:00:00+01:00', '2027-11-01'],
  ])('dates a reading at %s as %s', (time, expectedDay) => {
    expect(getLocalDay(Date.parse(time))).toBe(expectedDay);
  });
});
