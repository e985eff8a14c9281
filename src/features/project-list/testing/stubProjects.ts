import { stubApi } from '@/testing/stubApi';

import type { ProjectSummary } from '../services/projectListService';
import { buildProjectSummary } from './buildProjectSummary';

export function stubProjects(projects: Partial<ProjectSummary>[]): void {
  const items = projects.map((overrides) => buildProjectSummary(overrides));
  stubApi('get', '/projects', { items, next_cursor: null, today: '2027-07-01' });
}

/** Projects named "Paket 0" and up, 100 to a row across Kota Semarang. */
export function buildProjectGrid(count: number): Partial<ProjectSummary>[] {
  return Array.from({ length: count }, (_, index) => ({
    name: `Paket ${index}`,
    lat: -7.11 + Math.floor(index / 100) * 0.003,
    lng: 110.27 + (index % 100) * 0.0023,
  }));
}
