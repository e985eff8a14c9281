import { useMemo } from 'react';

import { useFollowedProjectIds } from '@/features/follows/hooks/useFollowedProjectIds';
import { useSession } from '@/session/useSession';

import type { ProjectSummary } from '../services/projectListService';

export interface ProjectScope {
  name: 'following' | 'assigned' | 'unpublished';
  includes: (project: ProjectSummary) => boolean;
}

/** The personal filter that the user's role offers, if any. */
export function useProjectScope(): ProjectScope | undefined {
  const { profile } = useSession();
  const followedIds = useFollowedProjectIds();
  return useMemo<ProjectScope | undefined>(() => {
    switch (profile?.role) {
      case 'citizen':
        return { name: 'following', includes: (project) => followedIds.has(project.id) };
      case 'supervisor':
        return {
          name: 'assigned',
          includes: (project) => project.supervisor_ids.includes(profile.id),
        };
      case 'admin':
        return { name: 'unpublished', includes: (project) => !project.published };
    }
  }, [profile, followedIds]);
}
