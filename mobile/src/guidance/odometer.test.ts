import { createGpsReceiver } from '../../test/guidance/gpsModel';
import {
  expectWithin,
  samplePath,
  startGuidance,
  toPoint,
} from '../../test/guidance/guidanceDriver';
import { createSeededRandom } from '../../test/seededRandom';
import type { LonLat } from '../lib/types';

const SEEDS = [1, 2, 3, 4, 5];
const STRAIGHT = '0,0 2000,0';

function measureWithNoise(truePoints: LonLat[], seed: number): number {
  const guidance = startGuidance({ outbound: STRAIGHT });
  const readFix = createGpsReceiver(10, createSeededRandom(seed));
  for (const point of truePoints) {
    guidance.wait(1);
    guidance.dispatch({ type: 'fix', ...readFix(point) });
  }
  return guidance.state.odometer.distanceM;
}

describe('the distance walked', () => {
  it.each(SEEDS)('does not grow while standing on the route in 10 m noise (seed %i)', seed => {
    expect(measureWithNoise(Array(300).fill(toPoint([100, 0])), seed)).toBe(0);
  });

  it.each(SEEDS)('does not grow while standing off the route in 10 m noise (seed %i)', seed => {
    expect(measureWithNoise(Array(300).fill(toPoint([100, 200])), seed)).toBe(0);
  });

  it.each(SEEDS)('is within 5% on a walk with a long detour in 10 m noise (seed %i)', seed => {
    const path = samplePath('0,0 500,0 500,300 1000,300 1000,0 1800,0');
    expectWithin(measureWithNoise(path, seed), 2400, 120);
  });

  it('includes the route covered while the screen was locked', () => {
    const guidance = startGuidance();
    guidance.walk('0,0 50,0');
    guidance.lockScreen(300);
    guidance.stand([300, 150], 3);
    expectWithin(guidance.state.odometer.distanceM, 450, 3);
  });

  it('includes the route covered before the first fix', () => {
    const guidance = startGuidance();
    guidance.wait(60);
    guidance.stand([80, 0], 3);
    expectWithin(guidance.state.odometer.distanceM, 80, 1);
  });

  it('includes walking back along the route', () => {
    const guidance = startGuidance({ outbound: STRAIGHT });
    guidance.walk('0,0 500,0 0,0');
    expectWithin(guidance.state.odometer.distanceM, 1000, 50);
  });

  it('excludes the part of the route that a shortcut leaves out', () => {
    const guidance = startGuidance({ outbound: '0,0 500,0 500,60 -200,60' });
    guidance.walk('0,0 100,0 100,60 0,60');
    expectWithin(guidance.state.odometer.distanceM, 260, 40);
  });

  it('excludes an outlier', () => {
    const guidance = startGuidance({ outbound: STRAIGHT });
    guidance.stand([0, 0], 10);
    guidance.stand([150, 0], 1);
    guidance.stand([0, 0], 10);
    expect(guidance.state.odometer.distanceM).toBe(0);
  });
});
