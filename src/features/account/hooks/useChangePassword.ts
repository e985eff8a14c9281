import { useMutation, useQueryClient } from '@tanstack/react-query';

import { updateProfile } from '@/session/sessionStore';

import { changePassword } from '../services/accountService';

export function useChangePassword() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: changePassword,
    onSuccess: (profile) => {
      updateProfile(profile);
      // With a temporary password, the server answered as it does for a visitor.
      void queryClient.invalidateQueries();
    },
  });
}
