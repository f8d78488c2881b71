import fc from 'fast-check';
import { createTestWalk, toPoint } from '../../test/guidance/guidanceDriver';
import { createLegProfile } from './legProfile';
import { searchLeg } from './legSearch';

const coordinateM = fc.integer({ min: -1000, max: 1000 });
const pointM = fc.tuple(coordinateM, coordinateM);

it('finds a point as near as a scan of every segment does', () => {
  const property = fc.property(fc.array(pointM, { minLength: 2 }), pointM, (points, target) => {
    const outbound = points.join(' ');
    const profile = createLegProfile(createTestWalk({ outbound }).legs[0]);
    const position = toPoint(target);
    const nearest = profile.ruler.pointOnLine(profile.leg.geometry, position).point;
    const match = searchLeg(profile, { position, progressM: 0, minProgressM: 0 });
    expect(match.offsetM).toBeCloseTo(profile.ruler.distance(position, nearest), 3);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
