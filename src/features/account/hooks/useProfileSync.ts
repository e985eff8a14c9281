import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { updateProfile } from '@/session/sessionStore';
import { useSession } from '@/session/useSession';

import { fetchProfile } from '../services/accountService';

/** Brings a changed name or role into the stored session, and finds a revoked token at launch. */
export function useProfileSync(): void {
  const { profile } = useSession();
  const { data: currentProfile } = useQuery({
    queryKey: ['profile', profile?.id],
    queryFn: fetchProfile,
    enabled: profile !== null,
  });

  useEffect(() => {
    if (currentProfile) updateProfile(currentProfile);
  }, [currentProfile]);
}
