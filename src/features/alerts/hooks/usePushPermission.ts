import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { pushClient } from '../services/pushClient';

/** Call `requestPermission` right after an action whose outcome arrives as a notification. */
export function usePushPermission() {
  // Always stale, so that it is read again on return from the system settings.
  const { data: permission = 'unsupported', refetch } = useQuery({
    queryKey: ['pushPermission'],
    queryFn: pushClient.getPermission,
    networkMode: 'always',
    staleTime: 0,
  });

  const requestPermission = useCallback(async () => {
    if (permission !== 'undetermined') return;
    await pushClient.requestPermission();
    await refetch();
  }, [permission, refetch]);

  return { permission, requestPermission };
}
