import {
  expectWithin,
  samplePath,
  startGuidance,
  toPoint,
} from '../../test/guidance/guidanceDriver';
import { measureDistanceM } from '../lib/geometry';
import { ARRIVAL_RADIUS_M } from '../planning/thresholds';

const HAIRPIN = '0,0 300,0 300,20 0,20';
const CORNER = '0,0 100,0 100,100';
const STRAIGHT = '0,0 1000,0';

describe('progress along a leg', () => {
  it('stays on the first side of a hairpin after one stray fix near the other', () => {
    const guidance = startGuidance({ outbound: HAIRPIN });
    guidance.walk('0,0 100,0');
    guidance.jumpTo([100, 14]);
    expectWithin(guidance.getView().progressM, 100, 2);
  });

  it('follows the walker round a hairpin whose sides are 20 m apart', () => {
    const guidance = startGuidance({ outbound: HAIRPIN });
    guidance.walk('0,0 290,8 290,12 200,12');
    expectWithin(guidance.getView().progressM, 420, 3);
  });

  it('still shows the turn 20 m ahead to a walker 12 m beside the street', () => {
    const guidance = startGuidance({ outbound: CORNER });
    guidance.walk('0,-12 80,-12');
    expect(guidance.getView().instruction.maneuver).toBe('left');
    expectWithin(guidance.getView().instructionDistanceM, 20, 2);
  });

  it('snaps the position to the leg while the walker is beside it', () => {
    const guidance = startGuidance({ outbound: CORNER });
    guidance.walk('0,-12 80,-12');
    expect(measureDistanceM(guidance.getView().position!, toPoint([80, 0]))).toBeLessThan(2);
  });

  it('shows the true position of a walker who has left the leg', () => {
    const guidance = startGuidance({ outbound: STRAIGHT });
    guidance.walk('0,0 50,0 50,-35');
    expect(measureDistanceM(guidance.getView().position!, toPoint([50, -35]))).toBeLessThan(2);
  });

  it('shows each of two close turns when the progress leaps past both', () => {
    const guidance = startGuidance({ outbound: '0,0 100,0 100,15 300,15' });
    guidance.walk('0,0 90,0');
    guidance.jumpTo([125, 15]);
    expect(guidance.getView().instruction.maneuver).toBe('right');
    guidance.wait(2);
    expect(guidance.getView().instruction.maneuver).toBe('arrive');
  });

  it('moves back when the walker turns round', () => {
    const guidance = startGuidance({ outbound: STRAIGHT });
    guidance.walk('0,0 300,0 100,0');
    expectWithin(guidance.getView().progressM, 100, 32);
  });

  it('is found again after the screen was locked for 400 m', () => {
    const guidance = startGuidance();
    guidance.walk('0,0 50,0');
    guidance.lockScreen(300);
    guidance.walk('300,150 300,200');
    expectWithin(guidance.getView().progressM, 500, 3);
    expect(guidance.cues.map(cue => cue.haptic)).not.toContain('off-route');
  });

  it('follows a return leg that begins back along the outbound leg', () => {
    const guidance = startGuidance({
      outbound: '0,0 300,0',
      inbound: '300,0 200,0 200,100 0,100 0,0',
    });
    guidance.walk('0,0 300,0 200,0 200,50');
    expect(guidance.getView().phase).toBe(2);
    expectWithin(guidance.getView().progressM, 150, 3);
  });

  it('stays on the outbound leg where the return leg crosses it', () => {
    const guidance = startGuidance({
      outbound: '0,0 300,0',
      inbound: '300,0 300,100 150,100 150,-100 0,-100 0,0',
    });
    guidance.walk('0,0 160,0');
    expect(guidance.getView().status).toBe('outbound');
    expectWithin(guidance.getView().totalRemainingM, 140 + 700, 3);
  });

  it.each([3, 7, 15])('tracks a walk at 70 m/s with fixes %i m apart', spacingM => {
    const guidance = startGuidance();
    for (const point of samplePath('0,0 300,0 300,300', spacingM)) {
      guidance.skipTime(spacingM / 70);
      guidance.dispatch({ type: 'fix', point, accuracyM: 5 });
    }
    guidance.wait(12);
    for (const point of samplePath('300,300 0,300 0,0', spacingM)) {
      guidance.skipTime(spacingM / 70);
      guidance.dispatch({ type: 'fix', point, accuracyM: 5 });
    }
    guidance.wait(2);
    expect(guidance.state.status).toBe('completed');
    expectWithin(guidance.state.odometer.distanceM, 1200 - ARRIVAL_RADIUS_M, 15);
  });
});
