import { getItem, setItem } from 'expo-secure-store';

import { buildProfile, signInAs } from '@/testing/session';

import { endSession, updateProfile, useSessionStore } from './sessionStore';

test('restores a stored session with no request', () => {
  const session = { token: 'stored-token', profile: buildProfile() };
  setItem('tilik.session', JSON.stringify({ state: session, version: 0 }));

  useSessionStore.persist.rehydrate();

  expect(useSessionStore.getState()).toEqual(session);
});

test('ending a session removes its token from the secure store', () => {
  signInAs('admin');
  expect(getItem('tilik.session')).toContain('admin-token');

  endSession();

  expect(getItem('tilik.session')).not.toContain('admin-token');
});

test('ignores the profile of another user', () => {
  signInAs('admin');

  updateProfile(buildProfile({ id: 'another-user', role: 'citizen' }));

  expect(useSessionStore.getState().profile.role).toBe('admin');
});
