import Constants from 'expo-constants';
import { isDevice } from 'expo-device';
import * as Notifications from 'expo-notifications';

import { i18n } from '@/i18n/i18n';

import type { PushClient } from './pushClient.types';

/** The server sends every message to this Android channel. */
const CHANNEL_ID = 'default';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function getProjectId(): string | undefined {
  return Constants.expoConfig?.extra?.eas?.projectId;
}

/** Android shows no permission prompt, and no notification, until the channel exists. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('alerts:push.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function getTargetPath(response: Notifications.NotificationResponse | null): string | undefined {
  const path = response?.notification.request.content.data?.url;
  return typeof path === 'string' && path.startsWith('/') ? path : undefined;
}

export const pushClient: PushClient = {
  async getPermission() {
    if (!isDevice || !getProjectId()) return 'unsupported';
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    await createChannel();
    await Notifications.requestPermissionsAsync();
  },

  async getToken() {
    await createChannel();
    return (await Notifications.getExpoPushTokenAsync({ projectId: getProjectId() })).data;
  },

  getLaunchPath: () => getTargetPath(Notifications.getLastNotificationResponse()),

  subscribeToTaps(listener) {
    // Android keeps the last tap, and would replay it each time that it recreates the activity.
    Notifications.clearLastNotificationResponse();
    const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
      Notifications.clearLastNotificationResponse();
      const path = getTargetPath(response);
      if (path) listener(path);
    });
    return () => subscription.remove();
  },

  subscribeToArrivals(listener) {
    const subscription = Notifications.addNotificationReceivedListener(listener);
    return () => subscription.remove();
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
