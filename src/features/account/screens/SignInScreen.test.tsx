import { act, screen, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '@/session/sessionStore';
import { enterText, pressButton } from '@/testing/interactions';
import { getCurrentRoute, renderScreen } from '@/testing/render';
import { buildProfile, signInAs } from '@/testing/session';
import { stubApi, stubApiFailure } from '@/testing/stubApi';

import { SignInScreen } from './SignInScreen';

const session = { token: 'new-token', profile: buildProfile({ role: 'admin' }) };

async function submitCredentials() {
  stubApi('get', '/auth/providers', { items: [], next_cursor: null });
  renderScreen(<SignInScreen />);
  enterText('Email', ' sri@example.go.id ');
  enterText('Password', 'correct horse');
  await pressButton('Sign in with email');
}

test('starts a session and returns to the previous screen', async () => {
  const requests = stubApi('post', '/auth/login', session);

  await submitCredentials();

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  expect(requests[0].body).toEqual({ email: 'sri@example.go.id', password: 'correct horse' });
  expect(useSessionStore.getState()).toEqual(session);
});

test('the button is busy while the server is slow', async () => {
  stubApi('post', '/auth/login', () => new Promise(() => {}));

  await submitCredentials();

  expect(
    await screen.findByRole('button', { name: 'Sign in with email', busy: true }),
  ).toBeDisabled();
});

test('a refusal shows on the form', async () => {
  stubApiFailure('post', '/auth/login', { status: 401, code: 'invalid_credentials' });

  await submitCredentials();

  expect(await screen.findByText('The email or password is wrong.')).toBeOnTheScreen();
});

test.each(['network', 'timeout'])('a %s failure offers a retry', async (failure) => {
  stubApiFailure('post', '/auth/login', failure);
  await submitCredentials();
  await screen.findByRole('button', { name: 'Try again', disabled: false });
  stubApi('post', '/auth/login', session);

  await pressButton('Try again');

  expect(await screen.findByText('Signed in as Sri Wahyuni')).toBeOnTheScreen();
});

test.each([
  ['citizen', 'NewReport'],
  ['supervisor', 'Tabs'],
])('a %s who signs in to report continues to %s', async (role, expectedRouteName) => {
  stubApi('get', '/auth/providers', { items: [], next_cursor: null });
  renderScreen(<SignInScreen />, { params: { intent: 'report' } });

  await act(async () => void signInAs(role));

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});
