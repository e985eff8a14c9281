import type { ProjectSummary } from '../services/projectListService';

/** A published, on-track project. Its ID is its name unless one is given. */
export function buildProjectSummary(overrides: Partial<ProjectSummary> = {}): ProjectSummary {
  const name = overrides.name ?? 'Peningkatan Jalan Pandanaran';
  return {
    id: name,
    name,
    category: 'road',
    contractor: 'PT Marga Sentosa',
    district: 'Semarang Selatan',
    year: 2027,
    lat: -6.9876,
    lng: 110.4167,
    end_date: '2027-12-31',
    status: 'on_track',
    problem_flag: false,
    completed_on_target: null,
    actual_pct: 50,
    planned_pct: 49.73,
    deviation: 0.27,
    cover_path: null,
    published: true,
    supervisor_ids: [],
    ...overrides,
  };
}
