import { useMutation } from '@tanstack/react-query';

import { discardUserData } from '@/offline';
import { endSession, useSessionStore } from '@/session/sessionStore';
import { reportCrash } from '@/utils/crashReporting';

import { deleteAccount } from '../services/accountService';

export function useDeleteAccount() {
  return useMutation({
    mutationFn: async () => {
      const { profile } = useSessionStore.getState();
      await deleteAccount();
      endSession();
      // The account is gone either way, so a storage failure must not read as a failed deletion.
      if (profile) await discardUserData(profile.id).catch(reportCrash);
    },
  });
}
