import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createFakeAdapters } from '@/testing/fakeAdapters';

import { subscribeToConnectivity } from './connectivity';
import { createStore, type AppStore } from './store';

const API_URL = 'http://localhost';

let store: AppStore;
let unsubscribe: () => void;

function emitNetworkState(isInternetReachable: boolean): void {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  listener({ isConnected: true, isInternetReachable } as NetInfoState);
}

beforeEach(() => {
  store = createStore({ adapters: createFakeAdapters(), apiUrl: API_URL });
  unsubscribe = subscribeToConnectivity(store.dispatch, API_URL);
  emitNetworkState(false);
});

afterEach(() => unsubscribe());

test('a failed reachability check sets the state to offline', () => {
  expect(store.getState().api.config.online).toBe(false);
});

test('the system reporting internet access leaves the state offline', () => {
  emitNetworkState(true);

  expect(store.getState().api.config.online).toBe(false);
});

test('a response from the API sets the state to online', async () => {
  const [{ reachabilityTest }] = jest.mocked(NetInfo.configure).mock.lastCall!;

  await reachabilityTest!({ status: 200 } as Response);

  expect(store.getState().api.config.online).toBe(true);
});
