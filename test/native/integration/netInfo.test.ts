// Runs NetInfo over a fake of its native module.
import { DeviceEventEmitter, NativeModules } from 'react-native';

NativeModules.RNCNetInfo = {
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
};
const { network } = require('../../../src/services/device/native/network');

const listener = jest.fn();
let unsubscribe;

globalThis.fetch = jest.fn().mockResolvedValue({ status: 204 });

beforeEach(async () => {
  jest.useFakeTimers();
  listener.mockClear();
  unsubscribe = network.subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  emitState({ type: 'wifi', isConnected: true });
  unsubscribe();
});

function emitState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

it('reports the current state on subscription', () => {
  expect(listener).toHaveBeenLastCalledWith(true);
});

it.each([
  [{ type: 'none', isConnected: false }, false],
  [{ type: 'unknown', isConnected: null }, true],
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }, true],
])('reports the state %j as %s', (state, expected) => {
  listener.mockClear();

  emitState(state);

  expect(listener).toHaveBeenLastCalledWith(expected);
});

it('reports nothing after unsubscribing', () => {
  unsubscribe();

  emitState({ type: 'none', isConnected: false });

  expect(listener).not.toHaveBeenCalledWith(false);
});

it("never probes a third party's address", async () => {
  await jest.advanceTimersByTimeAsync(120_000);

  expect(fetch).not.toHaveBeenCalled();
});
