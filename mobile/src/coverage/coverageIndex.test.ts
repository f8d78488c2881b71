import fc from 'fast-check';
import { createLine } from '../../test/walkFixtures';
import { movePoint } from '../lib/geometry';
import {
  EMPTY_COVERAGE,
  isCovered,
  listCellRanges,
  listLineCells,
  measureNewDistanceM,
} from './coverageIndex';

const SEEDED = { seed: 1, numRuns: 300 };
const anyPoint = fc.tuple(
  fc.integer({ min: -179e5, max: 179e5 }).map(value => value / 1e5),
  fc.integer({ min: -70e5, max: 78e5 }).map(value => value / 1e5),
);
const anyBearing = fc.integer({ min: 0, max: 359 });

function indexLineThrough(point, bearingDeg) {
  const line = [movePoint(point, 100, bearingDeg), movePoint(point, 100, bearingDeg + 180)];
  return new Set(listLineCells(line));
}

it('covers a point 8 m beside a track, anywhere on Earth', () => {
  fc.assert(
    fc.property(anyPoint, anyBearing, (point, bearingDeg) =>
      isCovered(indexLineThrough(point, bearingDeg), movePoint(point, 8, bearingDeg + 90)),
    ),
    SEEDED,
  );
});

it('does not cover a parallel street 45 m from a track', () => {
  fc.assert(
    fc.property(
      anyPoint,
      anyBearing,
      (point, bearingDeg) =>
        !isCovered(indexLineThrough(point, bearingDeg), movePoint(point, 45, bearingDeg + 90)),
    ),
    SEEDED,
  );
});

it('lists ranges that contain every cell within the radius', () => {
  fc.assert(
    fc.property(anyPoint, anyBearing, (center, bearingDeg) => {
      const ranges = listCellRanges(center, 1500);
      return listLineCells([center, movePoint(center, 1500, bearingDeg)]).every(cell =>
        ranges.some(([first, last]) => cell >= first && cell <= last),
      );
    }),
    SEEDED,
  );
});

it('lists ranges that leave out cells far to the east', () => {
  const [center, ...farLine] = createLine([0, 0], [1600, -1000], [1600, 1000]);

  const ranges = listCellRanges(center, 1500);

  const cells = listLineCells(farLine);
  expect(cells.filter(cell => ranges.some(([a, b]) => cell >= a && cell <= b))).toEqual([]);
});

it('keeps the stored cell IDs stable', () => {
  expect(
    listLineCells([
      [13.2625, 53.5575],
      [13.2625, 53.5578],
    ]),
  ).toEqual([1673916819075, 1673916819076, 1673916819077]);
});

it('counts the whole of a line as new in an empty index', () => {
  expect(measureNewDistanceM(EMPTY_COVERAGE, createLine([0, 0], [1000, 0]))).toBeCloseTo(1000);
});

it('counts only the part of a line beyond the walked part as new', () => {
  const index = new Set(listLineCells(createLine([0, 0], [600, 0])));

  const newDistanceM = measureNewDistanceM(index, createLine([0, 0], [1000, 0]));

  expect(Math.abs(newDistanceM - 400)).toBeLessThanOrEqual(40);
});
