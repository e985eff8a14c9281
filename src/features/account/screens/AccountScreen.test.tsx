import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { usePreferences } from '@/session/preferences';
import { useSessionStore } from '@/session/sessionStore';
import { pressButton } from '@/testing/interactions';
import { getCurrentRoute, renderScreen } from '@/testing/render';
import { signInAs } from '@/testing/session';
import { stubApi, stubApiFailure } from '@/testing/stubApi';

import { AccountScreen } from './AccountScreen';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

async function confirmAction(name) {
  await pressButton(name);
  await pressButton(name);
}

test('a visitor can open sign-in', async () => {
  renderScreen(<AccountScreen />);

  await pressButton('Sign in');

  expect(getCurrentRoute().name).toBe('SignIn');
});

test.each([
  ['admin', 1],
  ['supervisor', 0],
  ['citizen', 0],
])('the %s role has %s administration groups', async (role, expectedCount) => {
  signInAs(role);
  renderScreen(<AccountScreen />);

  await screen.findByText('Sri Wahyuni');

  expect(screen.queryAllByText('Administration')).toHaveLength(expectedCount);
});

test('choosing Indonesian translates the screen', async () => {
  renderScreen(<AccountScreen />);

  fireEvent.press(screen.getByRole('radio', { name: 'Indonesia' }));

  expect(await screen.findByText('Bahasa')).toBeOnTheScreen();
});

test('choosing a theme stores it', () => {
  renderScreen(<AccountScreen />);

  fireEvent.press(screen.getByRole('radio', { name: 'Light' }));

  expect(usePreferences.getState().theme).toBe('light');
});

test('a legal page opens in the current language', async () => {
  renderScreen(<AccountScreen />);

  await pressButton('Privacy notice');

  expect(openBrowserAsync).toHaveBeenCalledWith('/legal/privacy?lang=en');
});

test('offline sign-out ends the session at once and revokes the token on reconnect', async () => {
  signInAs('supervisor');
  const requests = stubApi('post', '/auth/logout');
  onlineManager.setOnline(false);
  renderScreen(<AccountScreen />);

  await confirmAction('Sign out');
  expect(useSessionStore.getState().token).toBeNull();
  await act(async () => onlineManager.setOnline(true));

  await waitFor(() =>
    expect(requests).toMatchObject([{ authorization: 'Bearer supervisor-token' }]),
  );
});

test('the deletion dialog states what is kept', async () => {
  signInAs('citizen');
  renderScreen(<AccountScreen />);

  await pressButton('Delete account');

  expect(screen.getByText(/comments and reports are kept/)).toBeOnTheScreen();
});

test('deleting the account ends the session', async () => {
  signInAs('citizen');
  stubApi('delete', '/account');
  renderScreen(<AccountScreen />);

  await confirmAction('Delete account');

  expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
  expect(useSessionStore.getState().token).toBeNull();
});

test('the last admin learns why deletion is refused', async () => {
  signInAs('admin');
  stubApiFailure('delete', '/account', { status: 409, code: 'last_admin' });
  renderScreen(<AccountScreen />);

  await confirmAction('Delete account');

  expect(await screen.findByText(/only active admin/)).toBeOnTheScreen();
});
