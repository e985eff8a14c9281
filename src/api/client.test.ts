import { startSession, useSessionStore } from '@/session/sessionStore';
import { buildProfile, signInAs } from '@/testing/session';
import { stubApi, stubApiFailure } from '@/testing/stubApi';

import { apiClient } from './client';

test('sends the session token as a bearer header', async () => {
  signInAs('admin');
  const requests = stubApi('get', '/account', buildProfile());

  await apiClient.get('/account');

  expect(requests[0].authorization).toBe('Bearer admin-token');
});

test('keeps an Authorization header that the request already has', async () => {
  signInAs('admin');
  const requests = stubApi('get', '/account', buildProfile());

  await apiClient.get('/account', { headers: { Authorization: 'Bearer owner-token' } });

  expect(requests[0].authorization).toBe('Bearer owner-token');
});

test('a 401 for the current token ends the session', async () => {
  signInAs('admin');
  stubApiFailure('get', '/account', { status: 401 });

  await expect(apiClient.get('/account')).rejects.toMatchObject({ status: 401 });

  expect(useSessionStore.getState().token).toBeNull();
});

test('a 401 for an earlier token keeps the session', async () => {
  startSession({ token: 'new-token', profile: buildProfile() });
  stubApiFailure('get', '/account', { status: 401 });

  await expect(
    apiClient.get('/account', { headers: { Authorization: 'Bearer old-token' } }),
  ).rejects.toMatchObject({ status: 401 });

  expect(useSessionStore.getState().token).toBe('new-token');
});

test.each([
  ['network', { kind: 'network' }],
  ['timeout', { kind: 'timeout' }],
  [
    { status: 429, code: 'rate_limited', retryAfterSeconds: 90 },
    { kind: 'response', code: 'rate_limited', retryAfterSeconds: 90 },
  ],
  [
    { status: 422, errors: [{ field: 'name', code: 'required' }] },
    { fieldErrors: [{ field: 'name', code: 'required' }] },
  ],
])('parses the failure %j', async (failure, expectedError) => {
  stubApiFailure('get', '/account', failure);

  await expect(apiClient.get('/account')).rejects.toMatchObject({
    name: 'ApiError',
    ...expectedError,
  });
});
