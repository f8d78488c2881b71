import { hapticsMock } from '../../../test/nativeMocks/haptics';
import { haptics } from './haptics';

it('plays a different pattern for each cue', () => {
  ['turn', 'arrival', 'off-route', 'goal-reached'].forEach(cue => haptics.play(cue));

  expect(new Set(hapticsMock.playedPatterns.map(events => JSON.stringify(events))).size).toBe(4);
});

it('leaves a gap between pulses', () => {
  haptics.play('turn');

  const [first, second] = hapticsMock.playedPatterns[0];
  expect(second.time).toBeGreaterThan(first.time + first.duration);
});

it('vibrates on a phone without Core Haptics', () => {
  hapticsMock.hasCoreHaptics = false;

  haptics.play('turn');

  expect(hapticsMock.vibrationCount).toBe(1);
});
