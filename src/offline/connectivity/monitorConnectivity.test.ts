import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

import { monitorConnectivity } from './monitorConnectivity';

let stopMonitoring;

function emitNetworkState(state) {
  jest.mocked(NetInfo.addEventListener).mock.lastCall[0](state);
}

function answerProbe(contentType) {
  const { reachabilityTest } = jest.mocked(NetInfo.configure).mock.lastCall[0];
  return reachabilityTest({ status: 200, headers: new Map([['content-type', contentType]]) });
}

beforeEach(() => {
  stopMonitoring = monitorConnectivity();
});

afterEach(() => stopMonitoring());

test('a server that answers is online on a network that Android has not validated', async () => {
  emitNetworkState({ isConnected: true, isInternetReachable: false });

  await answerProbe('application/json');

  expect(onlineManager.isOnline()).toBe(true);
});

test("a captive portal's page is offline", async () => {
  await answerProbe('text/html');

  expect(onlineManager.isOnline()).toBe(false);
});

test('a device with no network is offline', () => {
  emitNetworkState({ isConnected: false, isInternetReachable: null });

  expect(onlineManager.isOnline()).toBe(false);
});
