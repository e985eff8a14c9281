/** An OpenID Connect provider that signs in any name. identity_provider.py starts it. */
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import Provider from 'oidc-provider';

const LIFETIME_SECONDS = 600;
const EXPIRING_MODELS = [
  'AccessToken',
  'Grant',
  'IdToken',
  'Interaction',
  'RefreshToken',
  'Session',
];
const SIGN_IN_PAGE = readFileSync(new URL('sign-in.html', import.meta.url), 'utf8');

const { issuer, fileDescriptor, clientIds, clientSecret, redirectUri } = JSON.parse(
  process.argv[2],
);
const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

const provider = new Provider(issuer, {
  clients: clientIds.map((clientId) => ({
    client_id: clientId,
    client_secret: clientSecret,
    redirect_uris: [redirectUri],
    grant_types: ['authorization_code', 'refresh_token'],
    token_endpoint_auth_method: 'client_secret_post',
  })),
  jwks: { keys: [privateKey.export({ format: 'jwk' })] },
  cookies: { keys: [randomUUID()] },
  claims: { openid: ['sub'], profile: ['name'] },
  // Google puts the name in the ID token.
  conformIdTokenClaims: false,
  pkce: { required: () => true },
  features: {
    devInteractions: { enabled: false },
    revocation: { enabled: true, allowedPolicy: () => true },
  },
  ttl: Object.fromEntries(EXPIRING_MODELS.map((model) => [model, LIFETIME_SECONDS])),
  issueRefreshToken: () => true,
  expiresWithSession: () => false,
  clientBasedCORS: () => false,
  findAccount: (_context, name) => ({ accountId: name, claims: () => ({ sub: name, name }) }),
  renderError: (context, error) => {
    context.body = error;
  },
});

/** Ends the provider's session at each sign-in, so that the next one can use another name. */
provider.use(async (context, next) => {
  await next();
  if (context.oidc?.route === 'resume') await context.oidc.session?.destroy();
});

provider.use(async (context, next) => {
  if (context.path === '/favicon.ico') {
    context.status = 204;
  } else if (!context.path.startsWith('/interaction/')) {
    await next();
  } else if (context.method === 'GET') {
    context.body = SIGN_IN_PAGE;
  } else {
    const result = await createInteractionResult(context);
    context.status = 303;
    context.redirect(await provider.interactionResult(context.req, context.res, result));
  }
});

async function createInteractionResult({ req: request, res: response }) {
  const form = new URLSearchParams(await text(request));
  const accountId = form.get('name')?.trim();
  if (form.has('cancel') || !accountId) return { error: 'access_denied' };

  const { params } = await provider.interactionDetails(request, response);
  const grant = new provider.Grant({ accountId, clientId: params.client_id });
  grant.addOIDCScope(params.scope);
  return { login: { accountId }, consent: { grantId: await grant.save() } };
}

createServer(provider.callback()).listen({ fd: fileDescriptor });
// Standard input closes when the dev API exits, even if it is killed.
process.stdin.on('end', () => process.exit()).resume();
