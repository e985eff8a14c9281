import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { hasStatus } from '@/api/ApiError';
import type { Schema } from '@/api/types';
import { getProjectQueryOptions } from '@/features/projects/hooks/useProjectQuery';
import {
  createProject,
  deleteProject,
  fetchProject,
  updateProject,
} from '@/features/projects/services/projectService';
import type { ProjectDetail } from '@/features/projects/types';

/** A write can change the list, the totals and, through the status, the alerts. */
function invalidateLists(queryClient: QueryClient): void {
  for (const key of ['projects', 'summary', 'alerts']) {
    void queryClient.invalidateQueries({ queryKey: [key] });
  }
}

function storeProject(queryClient: QueryClient, project: ProjectDetail): void {
  queryClient.setQueryData(getProjectQueryOptions(project.id).queryKey, project);
  invalidateLists(queryClient);
}

export function useCreateProjectMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: createProject,
    onSuccess: (project) => storeProject(queryClient, project),
  });
}

/** Resolves with the server's current project, also when a stale `version` kept it from saving. */
export function useUpdateProjectMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn({ projectId, body }: { projectId: string; body: Schema<'ProjectUpdate'> }) {
      try {
        return { isSaved: true, project: await updateProject(projectId, body) };
      } catch (error) {
        if (!hasStatus(error, 409)) throw error;
        return { isSaved: false, project: await fetchProject(projectId) };
      }
    },
    onSuccess: ({ project }) => storeProject(queryClient, project),
  });
}

/** `onDeleted` must close the project's screens, which would otherwise load it again. */
export function useDeleteProjectMutation(projectId: string, onDeleted: () => void) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteProject(projectId),
    onSuccess() {
      onDeleted();
      queryClient.removeQueries({ queryKey: getProjectQueryOptions(projectId).queryKey });
      invalidateLists(queryClient);
    },
  });
}
