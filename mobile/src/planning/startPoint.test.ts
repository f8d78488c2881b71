import { createLine } from '../../test/walkFixtures';
import { isFarFromHome, selectStart } from './startPoint';

const NOW_MS = 1_000_000;
const [HOME, POSITION] = createLine([0, 0], [2000, 0]);
const FIX = { lon: POSITION[0], lat: POSITION[1], accuracyM: 10, t: NOW_MS - 5000 };

it("starts at the walker's position", () => {
  expect(selectStart(FIX, HOME, NOW_MS)).toEqual(POSITION);
});

it.each([
  ['no fix', null],
  ['a stale fix', { ...FIX, t: NOW_MS - 120_000 }],
  ['an approximate fix', { ...FIX, accuracyM: 3000 }],
])('starts at home with %s', (_, fix) => {
  expect(selectStart(fix, HOME, NOW_MS)).toEqual(HOME);
});

it('is far from home when the direct walk would exceed the target', () => {
  expect(isFarFromHome(POSITION, HOME, 2100)).toBe(true);
});

it('is not far from home when the target reaches it', () => {
  expect(isFarFromHome(POSITION, HOME, 3000)).toBe(false);
});
