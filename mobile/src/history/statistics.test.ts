import { countStreakDays, getDayNumber, getWeekStart } from './statistics';

const SUNDAY_MS = new Date(2027, 0, 10, 9, 32).getTime();
const TODAY = getDayNumber(SUNDAY_MS);

it('changes the day number at local midnight', () => {
  expect(getDayNumber(new Date(2027, 0, 10, 23, 59))).toBe(TODAY);
  expect(getDayNumber(new Date(2027, 0, 11, 0, 0))).toBe(TODAY + 1);
});

it('numbers the days of a year consecutively, daylight-saving changes included', () => {
  const offsets = Array.from({ length: 365 }, (_, index) => index);
  expect(offsets.map(offset => getDayNumber(new Date(2027, 0, 10 + offset)) - TODAY)).toEqual(
    offsets,
  );
});

it('starts the week on Monday', () => {
  expect(getWeekStart(SUNDAY_MS)).toBe(new Date(2027, 0, 4).toISOString());
});

it.each([
  ['today', 0, 3],
  ['yesterday', 1, 3],
  ['two days ago', 2, 0],
])('counts a three-day run that ended %s', (_, daysAgo, expectedDayCount) => {
  const run = { firstDay: TODAY - daysAgo - 2, lastDay: TODAY - daysAgo };
  expect(countStreakDays(run, SUNDAY_MS)).toBe(expectedDayCount);
});
