import { PROJECT_ID } from '@/features/projects/testing/builders';

import type { Camera } from '../types';

export function buildCamera(name: string, overrides: Partial<Camera> = {}): Camera {
  return {
    id: name.toLowerCase(),
    project_id: PROJECT_ID,
    name,
    stream_url: `https://cctv.example.org/${name.toLowerCase()}.m3u8`,
    active: true,
    ...overrides,
  };
}
