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
    // A captive portal answers 200 too, but with a web page.
    reachabilityTest: async (response) =>
      response.status === 200 && !response.headers.get('content-type')?.includes('html'),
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
