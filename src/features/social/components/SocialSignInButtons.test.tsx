import { screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync, type WebBrowserAuthSessionResult } from 'expo-web-browser';
import { createHash } from 'node:crypto';

import type { Schema } from '@/api/types';
import { useSessionStore } from '@/session/sessionStore';
import { pressButton } from '@/testing/interactions';
import { renderScreen } from '@/testing/render';
import { buildProfile } from '@/testing/session';
import { stubApi, stubApiFailure } from '@/testing/stubApi';

import type { Provider } from '../services/socialService';
import { SocialSignInButtons } from './SocialSignInButtons';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    getRandomValues: (array: Uint8Array) => crypto.randomFillSync(array),
    digestStringAsync: async (_algorithm: string, text: string, { encoding = 'hex' } = {}) =>
      crypto.createHash('sha256').update(text).digest(encoding),
  };
});

const SESSION = { token: 'citizen-token', profile: buildProfile() };
const openProviderPage = jest.mocked(openAuthSessionAsync);

function stubProviders(...names: Provider['name'][]) {
  const items = names.map((name) => ({
    name,
    client_id: `${name}-client`,
    authorization_endpoint: `https://${name}.example/auth`,
    scopes: ['openid', 'profile'],
    extra_params: { prompt: 'select_account' },
    redirect_uri: 'https://tilik.example/auth/callback',
  }));
  stubApi('get', '/auth/providers', { items, next_cursor: null });
}

function answerWith(params: Record<string, string>) {
  openProviderPage.mockImplementation(async (url, returnUri) => {
    const state = new URL(url).searchParams.get('state') ?? '';
    return { type: 'success', url: `${returnUri}?${new URLSearchParams({ state, ...params })}` };
  });
}

function getPageParams(callIndex: number) {
  const url = new URL(openProviderPage.mock.calls[callIndex]?.[0] ?? '');
  return Object.fromEntries(url.searchParams);
}

async function pressGoogle() {
  renderScreen(<SocialSignInButtons />);
  await pressButton('Continue with Google');
}

beforeEach(() => {
  openProviderPage.mockReset();
  stubProviders('google', 'apple');
  answerWith({ code: 'code-1' });
});

it('has a button for each configured provider only', async () => {
  renderScreen(<SocialSignInButtons />);

  expect(await screen.findByText('Continue with Google')).toBeOnTheScreen();
  expect(screen.getByText('Continue with Apple')).toBeOnTheScreen();
  expect(screen.queryByText('Continue with Facebook')).toBeNull();
});

it('says so when no provider is configured', async () => {
  stubProviders();

  renderScreen(<SocialSignInButtons />);

  expect(await screen.findByText(/Citizen sign-in is not available/)).toBeOnTheScreen();
});

it('gives the provider only digests, and gives the server their secrets', async () => {
  const requests = stubApi('post', '/auth/social', SESSION);
  answerWith({ code: 'code-1', display_name: 'Nur Hidayah' });

  await pressGoogle();

  await waitFor(() => expect(useSessionStore.getState().token).toBe('citizen-token'));
  const body = requests[0]?.body as Schema<'SocialSignIn'>;
  expect(body).toMatchObject({ provider: 'google', code: 'code-1', display_name: 'Nur Hidayah' });
  expect(getPageParams(0)).toMatchObject({
    client_id: 'google-client',
    prompt: 'select_account',
    redirect_uri: 'https://tilik.example/auth/callback',
    state: expect.stringMatching(/^[\w-]+\.tilik:\/\/sign-in-callback$/),
    nonce: createHash('sha256').update(body.nonce).digest('hex'),
    code_challenge: createHash('sha256').update(body.code_verifier).digest('base64url'),
  });
});

it('shows a spinner and disables every button while the server is slow', async () => {
  stubApi('post', '/auth/social', () => new Promise(() => {}));

  await pressGoogle();

  await waitFor(() => expect(screen.getByLabelText('Continue with Google')).toBeBusy());
  expect(screen.getByLabelText('Continue with Apple')).toBeDisabled();
});

it("shows the server's refusal", async () => {
  stubApiFailure('post', '/auth/social', { status: 401, code: 'sign_in_refused' });

  await pressGoogle();

  expect(await screen.findByText(/Sign-in was refused/)).toBeOnTheScreen();
});

it('does not send a code that arrives with another state', async () => {
  const requests = stubApi('post', '/auth/social', SESSION);
  answerWith({ code: 'code-1', state: 'another-state' });

  await pressGoogle();

  expect(await screen.findByText(/Sign-in was refused/)).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

it("shows no error when the user closes the provider's page", async () => {
  openProviderPage.mockResolvedValue({ type: 'cancel' } as WebBrowserAuthSessionResult);

  await pressGoogle();

  await waitFor(() => expect(screen.getByLabelText('Continue with Google')).toBeEnabled());
  expect(openProviderPage).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(/Try again/)).toBeNull();
});

it('retries a timed-out sign-in with a new nonce', async () => {
  stubApiFailure('post', '/auth/social', 'timeout');
  await pressGoogle();
  await screen.findByText('You can keep browsing as a visitor.');
  stubApi('post', '/auth/social', SESSION);

  await pressButton('Try again');

  await waitFor(() => expect(useSessionStore.getState().token).toBe('citizen-token'));
  expect(getPageParams(1).nonce).not.toBe(getPageParams(0).nonce);
});

it('offers a retry when the server is unreachable', async () => {
  stubApiFailure('get', '/auth/providers', 'network');
  renderScreen(<SocialSignInButtons />);
  await screen.findByText(/cannot be reached/);
  stubProviders('facebook');

  await pressButton('Try again');

  expect(await screen.findByText('Continue with Facebook')).toBeOnTheScreen();
});
