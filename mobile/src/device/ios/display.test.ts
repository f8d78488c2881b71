import { keepAwakeMock } from '../../../test/nativeMocks/keepAwake';
import { display } from './display';

it.each([true, false])('sets the idle timer lock to %s', isKeptAwake => {
  keepAwakeMock.isIdleTimerDisabled = !isKeptAwake;

  display.setKeepAwake(isKeptAwake);

  expect(keepAwakeMock.isIdleTimerDisabled).toBe(isKeptAwake);
});
