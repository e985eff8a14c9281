import { useMutation } from '@tanstack/react-query';

import { startSession } from '@/session/sessionStore';

import { signInStaff } from '../services/accountService';

export function useSignIn() {
  return useMutation({ mutationFn: signInStaff, onSuccess: startSession });
}
