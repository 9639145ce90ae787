import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

// NetInfo's JavaScript is real. Its native module is replaced before the library is loaded.
NativeModules.RNCNetInfo = {
  configure: jest.fn(),
  getCurrentState: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
const { createConnectivity } = require('../../src/adapters/native/connectivity');

const CONNECTED_STATE = { type: 'cellular', isConnected: true };
const DISCONNECTED_STATE = { type: 'none', isConnected: false };
const ONLINE_POLL_INTERVAL_MS = 60_000;

const fetchMock = jest.spyOn(globalThis, 'fetch');

async function startMonitoring() {
  const listener = jest.fn();
  const connectivity = createConnectivity('https://api.wayside.example');
  const removeListener = connectivity.addListener(listener);
  await jest.advanceTimersByTimeAsync(0);
  return { connectivity, listener, removeListener };
}

function emitNetworkState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

beforeEach(() => {
  jest.clearAllMocks();
  fetchMock.mockResolvedValue({ status: 200 });
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(CONNECTED_STATE);
});

test("requests only the API's health route", async () => {
  await startMonitoring();

  const urls = new Set(fetchMock.mock.calls.map(([url]) => url));
  expect([...urls]).toEqual(['https://api.wayside.example/health']);
});

test('reports nothing until the first health check finishes', async () => {
  fetchMock.mockReturnValue(new Promise(() => {}));

  const { listener } = await startMonitoring();

  expect(listener).not.toHaveBeenCalled();
});

test('reports online once while the API stays healthy', async () => {
  const { listener } = await startMonitoring();

  await jest.advanceTimersByTimeAsync(ONLINE_POLL_INTERVAL_MS);

  expect(listener.mock.calls).toEqual([[true]]);
});

test('reports offline when the API returns 503', async () => {
  fetchMock.mockResolvedValue({ status: 503 });

  const { listener } = await startMonitoring();

  expect(listener.mock.calls).toEqual([[false]]);
});

test('reports offline when the health check cannot connect', async () => {
  fetchMock.mockRejectedValue(new TypeError('fetch failed'));

  const { listener } = await startMonitoring();

  expect(listener.mock.calls).toEqual([[false]]);
});

test('reports offline when the network disconnects', async () => {
  const { listener } = await startMonitoring();

  emitNetworkState(DISCONNECTED_STATE);

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('returns to online when the system reports no internet but the API responds', async () => {
  const { listener } = await startMonitoring();

  emitNetworkState({ ...CONNECTED_STATE, isInternetReachable: false });
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('reads the network state again when the app becomes active', async () => {
  const { listener } = await startMonitoring();
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(DISCONNECTED_STATE);

  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  handleAppStateChange('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('gives a later listener the known state', async () => {
  const { connectivity } = await startMonitoring();
  const laterListener = jest.fn();

  connectivity.addListener(laterListener);

  expect(laterListener.mock.calls).toEqual([[true]]);
});

test('stops calling a removed listener', async () => {
  const { listener, removeListener } = await startMonitoring();

  removeListener();
  emitNetworkState(DISCONNECTED_STATE);

  expect(listener).not.toHaveBeenCalledWith(false);
});
