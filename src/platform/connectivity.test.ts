import NetInfo from '@react-native-community/netinfo';
import { FakeLifecycle } from '../../test/fakes/FakeLifecycle';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

function emitState(state) {
  NetInfo.addEventListener.mock.lastCall[0](state);
}

it.each([
  [{ isConnected: false }, false],
  [{ isConnected: null }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
])('maps %j to %j', (state, expected) => {
  const connectivity = createConnectivity(new FakeLifecycle());

  emitState(state);

  expect(connectivity.isConnected()).toBe(expected);
});

it('reports only real changes', () => {
  const listener = jest.fn();
  createConnectivity(new FakeLifecycle()).onChange(listener);

  [true, false, false, true].forEach(isConnected => emitState({ isConnected }));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('turns the reachability probe off', () => {
  createConnectivity(new FakeLifecycle());

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});
