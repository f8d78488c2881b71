import {
  formatDistance,
  formatDuration,
  formatQuantity,
  formatSpokenDistance,
  formatStride,
} from './format';

it.each([
  [84, 'km', '80 m'],
  [994, 'km', '990 m'],
  [996, 'km', '1.0 km'],
  [3000, 'km', '3.0 km'],
  [1_234_000, 'km', '1,234 km'],
  [80, 'mi', '260 ft'],
  [3000, 'mi', '1.9 mi'],
])('formats %d m in %s as %s', (distanceM, units, expected) => {
  expect(formatDistance(distanceM, units)).toBe(expected);
});

it('spells out the unit for speech', () => {
  expect(formatSpokenDistance(30, 'mi')).toBe('100 feet');
});

it.each([
  [2160, '36 min'],
  [3590, '1 h 00'],
  [3900, '1 h 05'],
])('formats %d s as %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

it('gives the stride in inches with miles selected', () => {
  expect(formatStride(0.75, 'mi')).toBe('29.5 in');
});

it.each([
  [1, '1 step'],
  [1200, '1,200 steps'],
])('formats a quantity of %d as %s', (count, expected) => {
  expect(formatQuantity(count, 'step')).toBe(expected);
});
