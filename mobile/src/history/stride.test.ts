import { createLine, createPlannedWalk, createTrack } from '../../test/walkFixtures';
import { getStrideOfferM, hasGoodTrack } from './stride';

describe('getStrideOfferM', () => {
  it('offers nothing after two walks', () => {
    expect(getStrideOfferM([0.68, 0.68], 0.75)).toBeNull();
  });

  it.each([0.68, 0.79])('offers %f m after three walks', strideM => {
    expect(getStrideOfferM([strideM, strideM, strideM], 0.75)).toBe(strideM);
  });

  it('offers nothing within 5% of the setting', () => {
    expect(getStrideOfferM([0.78, 0.78, 0.78], 0.75)).toBeNull();
  });

  it('is not swayed by one walk whose steps were undercounted', () => {
    expect(getStrideOfferM([0.74, 1.15, 0.76], 0.75)).toBeNull();
  });
});

describe('hasGoodTrack', () => {
  const { walk } = createPlannedWalk({
    startedAt: '2027-01-10T09:00:00.000Z',
    endedAt: '2027-01-10T09:20:00.000Z',
    durationS: 1200,
    actualDistanceM: 1600,
  });
  const track = createTrack(walk.id, createLine([0, 0], [1600, 0]), walk.startedAt);

  it('accepts an accurate and continuous track', () => {
    expect(hasGoodTrack(walk, track)).toBe(true);
  });

  it('rejects a track with a 400 m gap', () => {
    expect(hasGoodTrack(walk, [...track.slice(0, 50), ...track.slice(100)])).toBe(false);
  });

  it('rejects an inaccurate track', () => {
    expect(
      hasGoodTrack(
        walk,
        track.map(point => ({ ...point, accuracyM: 35 })),
      ),
    ).toBe(false);
  });

  it('rejects a walk with a long pause', () => {
    expect(hasGoodTrack({ ...walk, durationS: 900 }, track)).toBe(false);
  });
});
