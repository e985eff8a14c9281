import { useMutation, useQueryClient } from '@tanstack/react-query';

import { getProjectQueryOptions } from '@/features/projects/hooks/useProjectQuery';
import { updateProject } from '@/features/projects/services/projectService';
import type { ProjectDetail } from '@/features/projects/types';

export function useProblemFlagMutation(project: ProjectDetail) {
  const queryClient = useQueryClient();
  const { queryKey } = getProjectQueryOptions(project.id);
  return useMutation({
    mutationFn: ({ isFlagged, note }: { isFlagged: boolean; note: string }) =>
      updateProject(project.id, {
        problem_flag: isFlagged,
        problem_note: note || null,
        version: project.version,
      }),
    onSuccess: (updatedProject) => {
      queryClient.setQueryData(queryKey, updatedProject);
      void queryClient.invalidateQueries({ queryKey: ['projects'] });
      void queryClient.invalidateQueries({ queryKey: ['summary'] });
    },
    // After a stale `version`, the next attempt needs the current one.
    onError: () => void queryClient.invalidateQueries({ queryKey }),
  });
}
