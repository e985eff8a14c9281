import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';

import { usePreferences } from '@/session/preferences';
import { endSession } from '@/session/sessionStore';
import { pressButton } from '@/testing/interactions';
import { renderScreen } from '@/testing/render';
import { signInAs } from '@/testing/session';
import { stubApi } from '@/testing/stubApi';

import { PushPrompt } from '../components/PushPrompt';
import { usePushNotifications } from './usePushNotifications';

jest.mock('expo-device', () => ({ isDevice: true }));
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { eas: { projectId: 'project-id' } } },
}));

function PushHost() {
  usePushNotifications();
  return <PushPrompt />;
}

function renderWithPermission(permission) {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);
  signInAs('supervisor');
  const requests = stubApi('post', '/devices');
  renderScreen(<PushHost />);
  return requests;
}

test('registers the device once the user allows notifications', async () => {
  const requests = renderWithPermission({ granted: false, canAskAgain: true });
  await screen.findByText('Turn on notifications');
  expect(requests).toEqual([]);
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });

  await pressButton('Turn on notifications');

  await waitFor(() =>
    expect(requests).toMatchObject([
      { body: { token: 'ExponentPushToken[test]', language: 'en' } },
    ]),
  );
});

test('creates the Android channel before the permission prompt', async () => {
  renderWithPermission({ granted: false, canAskAgain: true });

  await pressButton('Turn on notifications');

  await waitFor(() => expect(Notifications.requestPermissionsAsync).toHaveBeenCalled());
  const { calls, invocationCallOrder } = Notifications.setNotificationChannelAsync.mock;
  expect(calls[0][0]).toBe('default');
  expect(invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test('registers again in a newly chosen language', async () => {
  const requests = renderWithPermission({ granted: true });
  await waitFor(() => expect(requests).toHaveLength(1));

  await act(async () => usePreferences.setState({ language: 'id' }));

  await waitFor(() => expect(requests[1]?.body.language).toBe('id'));
});

test('a denied permission links to the settings', async () => {
  renderWithPermission({ granted: false, canAskAgain: false });

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('sign-out removes delivered notifications', async () => {
  const requests = renderWithPermission({ granted: true });
  await waitFor(() => expect(requests).toHaveLength(1));

  await act(async () => endSession());

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('an arriving notification does not register the device again', async () => {
  const requests = renderWithPermission({ granted: true });
  await waitFor(() => expect(requests).toHaveLength(1));

  await act(async () => Notifications.addNotificationReceivedListener.mock.lastCall[0]());

  expect(Notifications.getExpoPushTokenAsync).toHaveBeenCalledTimes(1);
});
