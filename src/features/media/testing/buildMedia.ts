import { PROJECT_ID } from '@/features/projects/testing/builders';

import type { Media } from '../types';

export function buildMedia(id: string, overrides: Partial<Media> = {}): Media {
  return {
    id,
    project_id: PROJECT_ID,
    update_id: null,
    kind: 'photo',
    source: 'ground',
    file_path: `/files/${id}`,
    thumb_path: `/files/${id}.thumb.jpg`,
    caption: null,
    width: 1920,
    height: 1440,
    duration_seconds: overrides.kind === 'video' ? 42 : null,
    taken_at: '2027-07-01T03:00:00Z',
    date: '2027-07-01',
    actual_pct: 30,
    can_delete: false,
    ...overrides,
  };
}
