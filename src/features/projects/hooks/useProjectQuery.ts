import { queryOptions, useQuery } from '@tanstack/react-query';

import { fetchProject } from '../services/projectService';

export function getProjectQueryOptions(projectId: string) {
  return queryOptions({
    queryKey: ['project', projectId],
    queryFn: () => fetchProject(projectId),
    meta: { persist: true },
  });
}

export function useProjectQuery(projectId: string) {
  return useQuery(getProjectQueryOptions(projectId));
}
