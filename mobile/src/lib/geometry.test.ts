import { createLine } from '../../test/walkFixtures';
import { measureBearingDeg, measureDistanceM, measureLengthM, resampleLine } from './geometry';

it('resamples a line at the midpoints of equal parts, whatever its vertices', () => {
  const samples = resampleLine(createLine([0, 0], [1, 0], [2, 0], [20, 0], [20, 16]), 10);

  const expected = createLine([4.5, 0], [13.5, 0], [20, 2.5], [20, 11.5]);
  expect(samples).toHaveLength(expected.length);
  samples.forEach((sample, index) =>
    expect(measureDistanceM(sample, expected[index])).toBeLessThan(0.01),
  );
});

it.each([[[]], [createLine([0, 0])], [createLine([0, 0], [0, 0])]])(
  'gives the degenerate line %j no samples and no length',
  line => {
    expect([resampleLine(line, 10), measureLengthM(line)]).toEqual([[], 0]);
  },
);

it('measures a westward bearing as 270 degrees', () => {
  expect(measureBearingDeg(...createLine([0, 0], [-100, 0]))).toBeCloseTo(270);
});
