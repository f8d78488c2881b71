import fc from 'fast-check';
import { createLine } from '../../test/walkFixtures';
import { createRuler, measureLengthM, resampleLine } from '../lib/geometry';
import { isClockwise, measureDoubledM, measureOverlapPct, passesEndEarly } from './routeMetrics';

describe('measureOverlapPct', () => {
  const outbound = createLine([0, 0], [1000, 0]);

  it('counts a line 14 m away as overlapping', () => {
    expect(measureOverlapPct(createLine([1000, 14], [0, 14]), outbound)).toBe(100);
  });

  it('does not count a line 16 m away', () => {
    expect(measureOverlapPct(createLine([1000, 16], [0, 16]), outbound)).toBe(0);
  });

  it('weighs a curve with many vertices by its length', () => {
    const denseStart = Array.from({ length: 86 }, (_, index) => [index, 0]);

    expect(measureOverlapPct(createLine(...denseStart, [85, 915]), outbound)).toBeCloseTo(10, 0);
  });

  it('agrees with a comparison against every segment', () => {
    const coordinate = fc.integer({ min: -300, max: 300 });
    const anyLine = fc
      .uniqueArray(fc.tuple(coordinate, coordinate), { minLength: 2, selector: String })
      .map(points => createLine(...points));

    fc.assert(
      fc.property(anyLine, anyLine, (reference, line) => {
        const ruler = createRuler(reference[0]);
        const samples = resampleLine(line, measureLengthM(line) / 250);
        const nearCount = samples.filter(
          sample => ruler.distance(sample, ruler.pointOnLine(reference, sample).point) <= 15,
        ).length;
        expect(measureOverlapPct(line, reference)).toBeCloseTo((100 * nearCount) / samples.length);
      }),
      { seed: 1 },
    );
  });
});

describe('measureDoubledM', () => {
  it('measures the way back along the other side of a street', () => {
    const hairpin = createLine([0, 0], [500, 0], [500, 25], [0, 25]);

    expect(Math.abs(measureDoubledM(hairpin) - 500)).toBeLessThanOrEqual(50);
  });

  it('finds nothing in the corners of a block', () => {
    expect(measureDoubledM(createLine([0, 0], [500, 0], [500, 60], [0, 60]))).toBe(0);
  });
});

describe('passesEndEarly', () => {
  it('flags a leg that passes 20 m from its end with 400 m to go', () => {
    expect(passesEndEarly(createLine([0, 0], [300, 0], [300, 20], [100, 20]))).toBe(true);
  });

  it('flags a leg that passes the home pin early', () => {
    const [pin, ...line] = createLine([100, 20], [0, 0], [300, 0], [300, 60], [100, 60]);

    expect([passesEndEarly(line), passesEndEarly(line, pin)]).toEqual([false, true]);
  });

  it('allows a corner just before the end', () => {
    expect(passesEndEarly(createLine([0, 0], [300, 0], [300, 20]))).toBe(false);
  });
});

it('tells the direction of a ring by its signed area', () => {
  const northThenEast = createLine([0, 0], [0, 100], [100, 100], [100, 0]);

  expect(isClockwise(northThenEast)).toBe(true);
  expect(isClockwise([...northThenEast].reverse())).toBe(false);
});
