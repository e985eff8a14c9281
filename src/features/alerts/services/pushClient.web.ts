import type { PushClient } from './pushClient.types';

function subscribeToNothing() {
  return () => {};
}

/** Expo's push service does not reach browsers, so the web version relies on polling alerts. */
export const pushClient: PushClient = {
  getPermission: async () => 'unsupported',
  requestPermission: async () => {},
  getToken: () => Promise.reject(new Error('A browser has no Expo push token')),
  getLaunchPath: () => undefined,
  subscribeToTaps: subscribeToNothing,
  subscribeToArrivals: subscribeToNothing,
  dismissAll: async () => {},
};
