import axios from 'axios';

import { apiClient } from '@/api/client';

import type { CameraValues } from '../cameraSchema';

/** A stream that shows nothing for this long is unavailable. */
export const STREAM_TIMEOUT_MS = 8000;

export async function createCamera(id: string, values: CameraValues): Promise<void> {
  const { project_id, ...body } = values;
  await apiClient.post(`/projects/${project_id}/cameras`, { id, ...body });
}

export async function updateCamera(id: string, values: CameraValues): Promise<void> {
  await apiClient.patch(`/cameras/${id}`, values);
}

export async function deleteCamera(id: string): Promise<void> {
  await apiClient.delete(`/cameras/${id}`);
}

/** Checks that `streamUrl` answers with an HLS playlist, without downloading any video. */
export async function checkStreamReachable(streamUrl: string): Promise<boolean> {
  try {
    // Not `apiClient`: the camera's host must never receive the session token.
    const { data } = await axios.get<string>(streamUrl, {
      timeout: STREAM_TIMEOUT_MS,
      responseType: 'text',
    });
    return data.startsWith('#EXTM3U');
  } catch {
    return false;
  }
}
