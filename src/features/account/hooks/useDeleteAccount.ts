import { useMutation } from '@tanstack/react-query';

import { endSession } from '@/session/sessionStore';

import { deleteAccount } from '../services/accountService';

export function useDeleteAccount() {
  return useMutation({ mutationFn: deleteAccount, onSuccess: endSession });
}
