import type { TriageFilters } from '../types';

/** The outbox invalidates `all` when it delivers a report. */
export const reportKeys = {
  all: ['reports'],
  lists: ['reports', 'list'],
  own: ['reports', 'list', 'own'],
  triage: (filters: TriageFilters) => ['reports', 'list', 'triage', filters],
  maps: ['reports', 'map'],
  map: (filters: TriageFilters) => ['reports', 'map', filters],
  detail: (reportId: string) => ['reports', 'detail', reportId],
} as const;
