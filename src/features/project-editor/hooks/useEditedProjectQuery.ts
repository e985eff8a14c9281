import { useQuery } from '@tanstack/react-query';

import { fetchProject } from '@/features/projects/services/projectService';

/** Loads the project once for each visit. A cached copy could start the edit from a stale version. */
export function useEditedProjectQuery(projectId: string) {
  return useQuery({
    queryKey: ['edited-project', projectId],
    queryFn: () => fetchProject(projectId),
    staleTime: Infinity,
    gcTime: 0,
  });
}
