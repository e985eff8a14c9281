import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { renderScreen } from '@/testing/render';

import { monitorConnectivity } from './monitorConnectivity';
import { OfflineBanner } from './OfflineBanner';

function emitNetworkState(isConnected, isInternetReachable) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  act(() => listener({ isConnected, isInternetReachable }));
}

function cacheProjects(updatedAt: Date) {
  queryClient.setQueryDefaults(['projects'], { meta: { persist: true } });
  queryClient.setQueryData(['projects'], [], { updatedAt: updatedAt.getTime() });
}

beforeEach(() => {
  monitorConnectivity();
});

test('a network that does not reach the server shows the time of the last update', () => {
  cacheProjects(new Date(new Date().setHours(9, 41)));
  renderScreen(<OfflineBanner />);

  emitNetworkState(true, false);

  expect(screen.getByText('Offline — last updated 09:41')).toBeVisible();
});

test("an earlier day's update also shows its date", () => {
  cacheProjects(new Date(2025, 5, 28, 16, 5));
  renderScreen(<OfflineBanner />);

  emitNetworkState(false, false);

  expect(screen.getByText('Offline — last updated 16:05, 28 Jun')).toBeVisible();
});

test('the banner stays until the server answers a probe', () => {
  renderScreen(<OfflineBanner />);
  emitNetworkState(false, false);

  emitNetworkState(true, null);
  const bannerDuringProbe = screen.queryByText('Offline');
  emitNetworkState(true, true);

  expect(bannerDuringProbe).not.toBeNull();
  expect(screen.queryByText('Offline')).toBeNull();
});
