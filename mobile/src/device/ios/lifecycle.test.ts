import { AppState } from 'react-native';
import { lifecycle } from './lifecycle';

function recordChanges(appStates) {
  const onChange = jest.fn();
  lifecycle.subscribe(onChange);
  const [, listener] = AppState.addEventListener.mock.lastCall;
  appStates.forEach(listener);
  return onChange.mock.calls.flat();
}

it('reports locking and unlocking the phone', () => {
  expect(recordChanges(['inactive', 'background', 'active'])).toEqual([false, true]);
});

it('does not report a system prompt as the background', () => {
  expect(recordChanges(['inactive', 'active'])).not.toContain(false);
});

it('removes its listener on unsubscribe', () => {
  lifecycle.subscribe(jest.fn())();

  expect(AppState.addEventListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
});
