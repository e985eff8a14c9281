import { useMemo } from 'react';

import { useSession } from '@/session/useSession';

import type { ProjectSummary } from '../services/projectListService';

export interface ProjectScope {
  name: 'assigned' | 'drafts';
  includes: (project: ProjectSummary) => boolean;
}

/** The personal filter that the user's role offers, if any. */
export function useProjectScope(): ProjectScope | undefined {
  const { profile } = useSession();
  return useMemo<ProjectScope | undefined>(() => {
    switch (profile?.role) {
      case 'supervisor':
        return {
          name: 'assigned',
          includes: (project) => project.supervisor_ids.includes(profile.id),
        };
      case 'admin':
        return { name: 'drafts', includes: (project) => !project.published };
    }
  }, [profile]);
}
