import { addEventListener, getLinkingURL } from 'expo-linking';

import { pushClient } from '@/features/alerts/services/pushClient';

export const APP_SCHEME_PREFIX = 'tilik://';

/** The development client and social sign-in handle these URLs themselves. */
function isScreenUrl(url: string): boolean {
  return !/\/(expo-development-client|sign-in-callback)/.test(url);
}

function toAppUrl(path: string): string {
  return `${APP_SCHEME_PREFIX}${path.slice(1)}`;
}

/** The link or notification that launched the app. */
export function getLaunchUrl(): string | null {
  const url = getLinkingURL();
  if (url && isScreenUrl(url)) return url;
  const notificationPath = pushClient.getLaunchPath();
  return notificationPath ? toAppUrl(notificationPath) : null;
}

/** Reports links and notification taps while the app runs. */
export function subscribeToUrls(listener: (url: string) => void): () => void {
  const linkSubscription = addEventListener('url', ({ url }) => {
    if (isScreenUrl(url)) listener(url);
  });
  const unsubscribeFromTaps = pushClient.subscribeToTaps((path) => listener(toAppUrl(path)));
  return () => {
    linkSubscription.remove();
    unsubscribeFromTaps();
  };
}
