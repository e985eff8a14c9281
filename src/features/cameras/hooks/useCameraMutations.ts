import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { CameraValues } from '../cameraSchema';
import { createCamera, deleteCamera, updateCamera } from '../services/cameraService';

function useInvalidateProjectDetails() {
  const queryClient = useQueryClient();
  // Every detail, because a camera can move between projects.
  return () => void queryClient.invalidateQueries({ queryKey: ['project'] });
}

/** Creates a camera when `cameraId` is undefined. A repeated attempt creates no second one. */
export function useSaveCamera(cameraId: string | undefined) {
  const [newId] = useState(randomUUID);
  return useMutation({
    mutationFn: (values: CameraValues) =>
      cameraId ? updateCamera(cameraId, values) : createCamera(newId, values),
    onSuccess: useInvalidateProjectDetails(),
  });
}

export function useDeleteCamera() {
  return useMutation({ mutationFn: deleteCamera, onSuccess: useInvalidateProjectDetails() });
}
