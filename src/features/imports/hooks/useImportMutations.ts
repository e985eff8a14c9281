import { useMutation, useQueryClient } from '@tanstack/react-query';

import { assignProjects, confirmImport, publishProjects } from '../services/importService';
import type { ImportPreview, PickedFile } from '../types';

/** A bulk write can change any list, detail, summary or alert. */
function useBulkMutation<Variables, Result>(mutationFn: (variables: Variables) => Promise<Result>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () =>
      void queryClient.invalidateQueries({
        predicate: ({ queryKey }) => queryKey[0] !== 'import-preview',
      }),
  });
}

export function useConfirmImportMutation(file: PickedFile, preview: ImportPreview) {
  return useBulkMutation((changeReason: string) => confirmImport(file, preview, changeReason));
}

export function usePublishProjectsMutation() {
  return useBulkMutation(publishProjects);
}

export function useAssignProjectsMutation() {
  return useBulkMutation(assignProjects);
}
