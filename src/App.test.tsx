import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import * as Notifications from 'expo-notifications';

import { buildAlert, buildAlertPage } from '@/features/alerts/testing/builders';
import { enterText, pressButton } from '@/testing/interactions';
import { signInAs } from '@/testing/session';
import { stubApi, stubApiFailure } from '@/testing/stubApi';

import { App } from './App';

jest.mock('@/theme/useAppFonts', () => ({ useAppFonts: () => true }));

const alertsNotification = { notification: { request: { content: { data: { url: '/alerts' } } } } };

beforeEach(async () => {
  const preferences = { state: { hasSeenIntroduction: true }, version: 0 };
  await AsyncStorage.setItem('tilik.preferences', JSON.stringify(preferences));
  getLinkingURL.mockReturnValue(null);
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  stubApi('get', '/alerts', buildAlertPage([buildAlert()]));
});

test('a visitor has no Alerts tab', async () => {
  render(<App />);

  await screen.findByRole('tab', { name: 'Map', selected: true });

  expect(screen.queryByRole('tab', { name: /Alerts/ })).toBeNull();
});

test('staff see their unread count on the Alerts tab', async () => {
  signInAs('supervisor');
  render(<App />);

  fireEvent.press(await screen.findByRole('tab', { name: 'Alerts, 1 unread' }));

  expect(await screen.findByText('Jembatan Kali Garang')).toBeOnTheScreen();
});

test('a notification opens its target from a cold start', async () => {
  signInAs('supervisor');
  Notifications.getLastNotificationResponse.mockReturnValue(alertsNotification);

  render(<App />);

  expect(await screen.findByText('Jembatan Kali Garang')).toBeOnTheScreen();
});

test('a notification opens its target while the app runs', async () => {
  signInAs('supervisor');
  render(<App />);
  await screen.findByRole('tab', { name: 'Map' });

  await act(async () => {
    for (const [listener] of Notifications.addNotificationResponseReceivedListener.mock.calls)
      listener(alertsNotification);
  });

  expect(await screen.findByText('Jembatan Kali Garang')).toBeOnTheScreen();
});

test('a link to an admin screen asks a visitor to sign in', async () => {
  getLinkingURL.mockReturnValue('tilik://staff');

  render(<App />);

  expect(await screen.findByText('Sign in to continue')).toBeOnTheScreen();
});

test('a link to an admin screen refuses a supervisor', async () => {
  signInAs('supervisor');
  getLinkingURL.mockReturnValue('tilik://staff');

  render(<App />);

  expect(await screen.findByText('No access')).toBeOnTheScreen();
});

test('the tabs open only after a temporary password is replaced', async () => {
  const profile = signInAs('supervisor', { must_change_password: true });
  stubApi('put', '/account/password', { ...profile, must_change_password: false });
  render(<App />);
  await screen.findByText('Choose your password');
  expect(screen.queryByRole('tab')).toBeNull();

  enterText('Temporary password', 'temporary');
  enterText('New password', 'a new password');
  enterText('Repeat the new password', 'a new password');
  await pressButton('Save password');

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
});

test('a revoked token ends the session with a message', async () => {
  signInAs('supervisor');
  stubApiFailure('get', '/account', { status: 401 });

  render(<App />);

  expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
});
