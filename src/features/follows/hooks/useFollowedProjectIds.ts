import { queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useSession } from '@/session/useSession';

import { fetchFollowedProjectIds } from '../services/followService';

export const followsQueryOptions = queryOptions({
  queryKey: ['follows'],
  queryFn: fetchFollowedProjectIds,
  meta: { persist: true },
});

/** Empty unless the user is a citizen. */
export function useFollowedProjectIds(): ReadonlySet<string> {
  const { isCitizen } = useSession();
  const { data: projectIds } = useQuery({ ...followsQueryOptions, enabled: isCitizen });
  return useMemo(() => new Set(isCitizen ? projectIds : []), [isCitizen, projectIds]);
}
