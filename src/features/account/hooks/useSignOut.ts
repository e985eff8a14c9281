import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { isTransientError } from '@/api/ApiError';
import { endSession, useSessionStore } from '@/session/sessionStore';
import {
  addUnrevokedToken,
  removeUnrevokedToken,
  useUnrevokedTokens,
} from '@/session/unrevokedTokens';

import { revokeToken } from '../services/accountService';

const MAX_REVOCATION_RETRY_COUNT = 10;

function useRevokeToken() {
  return useMutation({
    mutationFn: revokeToken,
    networkMode: 'online',
    retry: (failureCount, error) =>
      failureCount < MAX_REVOCATION_RETRY_COUNT && isTransientError(error),
    onSettled: (_response, error, token) => {
      if (!isTransientError(error)) removeUnrevokedToken(token);
    },
  }).mutate;
}

/** Signs out at once, also offline. The server revokes the token when it can be reached. */
export function useSignOut() {
  const revoke = useRevokeToken();

  return function signOut() {
    const { token } = useSessionStore.getState();
    endSession();
    if (!token) return;
    // A browser gets no pushes, and has no storage that hides a token from its next user.
    if (Platform.OS !== 'web') addUnrevokedToken(token);
    revoke(token);
  };
}

/** At launch, completes each sign-out that did not reach the server before the app closed. */
export function useResumeSignOuts(): void {
  const revoke = useRevokeToken();

  useEffect(() => {
    for (const token of useUnrevokedTokens.getState().tokens) revoke(token);
  }, [revoke]);
}
