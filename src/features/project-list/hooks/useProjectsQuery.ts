import { queryOptions, useQuery } from '@tanstack/react-query';

import { fetchProjects } from '../services/projectListService';

export const projectsQueryOptions = queryOptions({
  queryKey: ['projects'],
  queryFn: fetchProjects,
  meta: { persist: true },
});

/** Every project that the user may see. Search, sort and filter run on the device. */
export function useProjectsQuery() {
  return useQuery(projectsQueryOptions);
}
