import { AuthRequest } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { Schema } from '@/api/types';
import type { ErrorCode } from '@/i18n/errorMessages';

import { getReturnUri } from './returnUri';
import type { Provider } from './socialService';

/** One visit to a provider's page, with its own state, nonce and PKCE verifier. */
export type Authorization = {
  provider: Provider['name'];
  request: AuthRequest;
  url: string;
  returnUri: string;
  nonce: string;
};

class AuthorizationError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export async function prepareAuthorization(provider: Provider): Promise<Authorization> {
  const returnUri = getReturnUri();
  const nonce = randomUUID();
  const request = new AuthRequest({
    clientId: provider.client_id,
    scopes: provider.scopes,
    // Providers redirect only to HTTPS. The server's callback reads `returnUri` from `state`.
    redirectUri: provider.redirect_uri,
    state: `${randomUUID()}.${returnUri}`,
    extraParams: {
      ...provider.extra_params,
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    },
  });
  const url = await request.makeAuthUrlAsync({
    authorizationEndpoint: provider.authorization_endpoint,
  });
  return { provider: provider.name, request, url, returnUri, nonce };
}

/** Opens the provider's page. Resolves with null when the user closes it. */
export async function requestGrant({
  provider,
  request,
  url,
  returnUri,
  nonce,
}: Authorization): Promise<Schema<'SocialSignIn'> | null> {
  // `request.promptAsync` would wait for `redirectUri`, which is the server's, not the app's.
  const browserResult = await openAuthSessionAsync(url, returnUri).catch((error) => {
    if (error?.code !== 'ERR_WEB_BROWSER_BLOCKED') throw error;
    throw new AuthorizationError('popup_blocked', 'The browser blocked window.open');
  });
  if (browserResult.type !== 'success') return null;

  const answer = request.parseReturnUrl(browserResult.url);
  if (answer.type !== 'success' || !answer.params.code || !request.codeVerifier) {
    throw new AuthorizationError('sign_in_refused', 'The answer has no code or a wrong state');
  }
  return {
    provider,
    code: answer.params.code,
    code_verifier: request.codeVerifier,
    nonce,
    redirect_uri: request.redirectUri,
    display_name: answer.params.display_name,
  };
}
