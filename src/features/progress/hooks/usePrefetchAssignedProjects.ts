import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { projectsQueryOptions } from '@/features/project-list/hooks/useProjectsQuery';
import { getProjectQueryOptions } from '@/features/projects/hooks/useProjectQuery';
import { useIsOnline } from '@/offline';
import { useSession } from '@/session/useSession';

const PREFETCH_STALE_TIME_MS = 60 * 60_000;
/** Leaves room in the persisted cache for the projects that the supervisor opens. */
const MAX_PREFETCH_COUNT = 100;

/** Caches a supervisor's unfinished projects, so that they open on a site with no signal. */
export function usePrefetchAssignedProjects(): void {
  const queryClient = useQueryClient();
  const { profile } = useSession();
  const supervisorId = profile?.role === 'supervisor' ? profile.id : undefined;
  const isOnline = useIsOnline();
  const { data, dataUpdatedAt } = useQuery({
    ...projectsQueryOptions,
    enabled: supervisorId !== undefined,
  });

  useEffect(() => {
    if (!supervisorId || !data || !isOnline) return;
    const projects = data
      .filter(
        ({ supervisor_ids, status }) =>
          supervisor_ids.includes(supervisorId) && status !== 'completed',
      )
      .slice(0, MAX_PREFETCH_COUNT);
    let isCurrent = true;

    // One request at a time leaves a weak connection to the screen in use.
    async function prefetchProjects() {
      for (const { id } of projects) {
        if (!isCurrent) return;
        await queryClient.prefetchQuery({
          ...getProjectQueryOptions(id),
          staleTime: PREFETCH_STALE_TIME_MS,
        });
      }
    }

    void prefetchProjects();
    return () => {
      isCurrent = false;
    };
  }, [queryClient, supervisorId, data, dataUpdatedAt, isOnline]);
}
