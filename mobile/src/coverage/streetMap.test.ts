import fc from 'fast-check';
import { createLine } from '../../test/walkFixtures';
import { createRuler, measureLengthM, resampleLine } from '../lib/geometry';
import { buildStreetMap, listSegments, MAX_MAP_LINE_COUNT, MAX_MAP_POINT_COUNT } from './streetMap';

const ruler = createRuler(createLine([0, 0])[0]);

function drawStreets(streets) {
  return buildStreetMap(listSegments(streets).flatMap(segment => segment.split(',').map(Number)));
}

/** The greatest distance from a point of `sourceLines` to the nearest of `targetLines`. */
function measureDeviationM(sourceLines, targetLines) {
  const measurePointM = point =>
    Math.min(
      ...targetLines.map(line => ruler.distance(point, ruler.pointOnLine(line, point).point)),
    );
  return Math.max(...sourceLines.flatMap(line => resampleLine(line, 100)).map(measurePointM));
}

it('lists a segment once whichever way it was walked', () => {
  expect(listSegments([createLine([0, 0], [100, 0], [0, 0])])).toHaveLength(1);
});

it('draws nothing without segments', () => {
  expect(drawStreets([])).toEqual([]);
});

it('draws a loop without retracing it', () => {
  const [line] = drawStreets([createLine([0, 0], [500, 0], [500, 500], [0, 500], [0, 0])]);
  expect(measureLengthM(line)).toBeCloseTo(2000, -1);
});

it('draws one line for each connected network', () => {
  const junction = [createLine([0, 0], [100, 0], [200, 0]), createLine([100, 0], [100, 100])];
  expect(drawStreets([...junction, createLine([0, 900], [100, 900])])).toHaveLength(2);
});

it('draws every street and nothing else', () => {
  const coordinate = fc.integer({ min: 0, max: 4 }).map(index => index * 100);
  const street = fc.tuple(coordinate, coordinate, fc.boolean());
  fc.assert(
    fc.property(fc.array(street, { minLength: 1, maxLength: 40, size: 'max' }), blocks => {
      const streets = blocks.map(([x, y, isEast]) =>
        createLine([x, y], isEast ? [x + 100, y] : [x, y + 100]),
      );
      const lines = drawStreets(streets);
      expect(measureDeviationM(streets, lines)).toBeLessThan(3);
      expect(measureDeviationM(lines, streets)).toBeLessThan(3);
    }),
    { seed: 1, numRuns: 50 },
  );
});

it('keeps the largest networks when there are more than the line limit', () => {
  const fragments = Array.from({ length: 2 * MAX_MAP_LINE_COUNT }, (_, index) =>
    createLine([0, 100 * index], [50, 100 * index]),
  );
  const loop = createLine([900, 0], [1400, 0], [1400, 500], [900, 0]);
  const lines = drawStreets([...fragments, loop]);
  expect(lines).toHaveLength(MAX_MAP_LINE_COUNT);
  expect(measureDeviationM([loop], lines)).toBeLessThan(3);
});

it('simplifies a network with more vertices than the point limit', () => {
  const offsetsM = Array.from({ length: 100 }, (_, index) => index * 80);
  const getJunction = (x, y) => [x + ((y * 7) % 13), y + ((x * 7) % 13)];
  const streets = offsetsM.flatMap(fixedM => [
    createLine(...offsetsM.map(x => getJunction(x, fixedM))),
    createLine(...offsetsM.map(y => getJunction(fixedM, y))),
  ]);
  const lines = drawStreets(streets);
  expect(lines.flat().length).toBeLessThanOrEqual(MAX_MAP_POINT_COUNT);
  expect(measureDeviationM([streets[51]], lines)).toBeLessThan(50);
});
