import { useMutation } from '@tanstack/react-query';

import { isTransientError } from '@/api/ApiError';
import { endSession, useSessionStore } from '@/session/sessionStore';

import { revokeToken } from '../services/accountService';

const MAX_REVOCATION_RETRY_COUNT = 10;

/** Signs out at once, also offline. The server revokes the token when it can be reached. */
export function useSignOut() {
  const revocation = useMutation({
    mutationFn: revokeToken,
    networkMode: 'online',
    retry: (failureCount, error) =>
      failureCount < MAX_REVOCATION_RETRY_COUNT && isTransientError(error),
  });

  return function signOut() {
    const { token } = useSessionStore.getState();
    endSession();
    if (token) revocation.mutate(token);
  };
}
