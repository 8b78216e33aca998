import {AppState} from 'react-native';
import AppLifecycle from '../../src/api/AppLifecycle';

it.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('reports the state %s as isForeground %s', (state, expected) => {
  const listener = jest.fn();
  new AppLifecycle().subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledWith(expected);
});
