import { useMutation, useQueryClient } from '@tanstack/react-query';

import { getProjectQueryOptions } from '@/features/projects/hooks/useProjectQuery';

import { deleteMedia } from '../services/mediaService';
import type { Media } from '../types';

/** `onDeleted` runs before the item leaves the cached project, so a viewer can move off it. */
export function useDeleteMedia(onDeleted: (media: Media) => void) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (media: Media) => deleteMedia(media.id),
    onSuccess: (_result, media) => {
      onDeleted(media);
      const { queryKey } = getProjectQueryOptions(media.project_id);
      queryClient.setQueryData(
        queryKey,
        (project) =>
          project && { ...project, media: project.media.filter(({ id }) => id !== media.id) },
      );
      void queryClient.invalidateQueries({ queryKey });
      void queryClient.invalidateQueries({ queryKey: ['projects'] });
    },
  });
}
