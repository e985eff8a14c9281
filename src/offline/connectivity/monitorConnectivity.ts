import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

import { isConnectionError } from '@/api/ApiError';
import { apiClient } from '@/api/client';
import { getServerUrl } from '@/api/urls';

/** Makes react-query's online state mean "our server answers", until the returned function is called. */
export function monitorConnectivity(): () => void {
  NetInfo.configure({
    reachabilityUrl: getServerUrl('/health'),
    reachabilityMethod: 'HEAD',
    reachabilityTest: async ({ status, headers }) => {
      // A captive portal answers 200 too, but with a web page.
      const isReachable = status === 200 && !headers.get('content-type')?.includes('html');
      // NetInfo reports a probe only when its result changes, so Android's own "no internet" for a
      // weak signal would otherwise outlast every successful probe.
      onlineManager.setOnline(isReachable);
      return isReachable;
    },
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      // Reachability is null while a probe runs: the previous state holds until it answers.
      if (isConnected === false) setOnline(false);
      else if (typeof isInternetReachable === 'boolean') setOnline(isInternetReachable);
    }),
  );

  // A signal can fade with no system event, and the next scheduled probe is up to a minute away.
  const interceptorId = apiClient.interceptors.response.use(undefined, (error: unknown) => {
    if (isConnectionError(error) && onlineManager.isOnline()) void NetInfo.refresh();
    throw error;
  });
  return () => apiClient.interceptors.response.eject(interceptorId);
}
