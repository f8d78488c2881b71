import { getRegenerateAllowance, getRegenerateWindowStart } from './regenerateLimit';

const NOW_MS = Date.parse('2027-01-10T12:00:00Z');

function getAllowance(agesMinutes) {
  const timestamps = agesMinutes.map(age => new Date(NOW_MS - age * 60_000).toISOString());
  return getRegenerateAllowance(timestamps, NOW_MS);
}

it('counts down from five regenerations', () => {
  expect(getAllowance([10, 5])).toEqual({ remainingCount: 3, waitMinutes: 0 });
});

it('refuses the sixth until the oldest is an hour old, in minutes rounded up', () => {
  expect(getAllowance([42.5, 30, 20, 10, 0])).toEqual({ remainingCount: 0, waitMinutes: 18 });
});

it('frees a regeneration exactly 60 minutes after it was used', () => {
  expect(getAllowance([60, 30, 20, 10, 0]).remainingCount).toBe(1);
});

it('ignores timestamps from before the clock was set back', () => {
  expect(getAllowance([-120, -121, -122, -123, -124]).remainingCount).toBe(5);
});

it('counts a regeneration that was logged just after the time was read', () => {
  expect(getAllowance([-0.1]).remainingCount).toBe(4);
});

it('starts the window 60 minutes ago', () => {
  expect(getRegenerateWindowStart(NOW_MS)).toBe('2027-01-10T11:00:00.000Z');
});
