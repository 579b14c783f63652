import { AppState } from 'react-native';

import { lifecycle } from './lifecycle';

const addEventListener = jest.mocked(AppState.addEventListener);

beforeEach(() => addEventListener.mockClear());

it.each([
  ['active', 'foreground'],
  ['inactive', 'background'],
  ['background', 'background'],
] as const)('reports the app state %s as %s', (status, expected) => {
  const listener = jest.fn();
  lifecycle.subscribe(listener);

  addEventListener.mock.calls[0]![1](status);

  expect(listener.mock.calls).toEqual([[expected]]);
});

it('removes its subscription on unsubscribe', () => {
  const unsubscribe = lifecycle.subscribe(jest.fn());

  unsubscribe();

  expect(addEventListener.mock.results[0]!.value.remove).toHaveBeenCalledTimes(1);
});
