import type { Schema } from '@/api/types';

import type { ProjectChange, ProjectDetail } from '../types';

export const PROJECT_ID = '00000000-0000-4000-8000-0000000000a1';

export function buildProgressUpdate(
  overrides: Partial<Schema<'ProgressUpdatePublic'>> = {},
): Schema<'ProgressUpdatePublic'> {
  return {
    id: '00000000-0000-4000-8000-0000000000b1',
    project_id: PROJECT_ID,
    date: '2027-07-01',
    actual_pct: 30,
    planned_pct: 49.73,
    note: 'Pengecoran abutmen sisi barat selesai.',
    created_at: '2027-07-01T03:00:00Z',
    author_name: null,
    ...overrides,
  };
}

/** A linear project from 1 Jan to 31 Dec 2027, at 30% on 1 Jul, as the public sees it. */
export function buildProjectDetail(overrides: Partial<ProjectDetail> = {}): ProjectDetail {
  return {
    id: PROJECT_ID,
    name: 'Penggantian Jembatan Kali Garang',
    category: 'bridge',
    contractor: 'PT Karya Beton Utama',
    description: null,
    contract_number: null,
    funding_source: null,
    budget_year: null,
    year: 2027,
    district: 'Gajahmungkur',
    address: 'Sampangan, Gajahmungkur',
    lat: -7.0123,
    lng: 110.3987,
    start_date: '2027-01-01',
    end_date: '2027-12-31',
    today: '2027-07-01',
    status: 'late',
    completed_on_target: null,
    actual_pct: 30,
    planned_pct: 49.73,
    deviation: -19.73,
    lag: { days: 72, planned_date: '2027-04-20' },
    physical_note: 'Pengecoran abutmen sisi barat selesai.',
    problem_flag: false,
    problem_note: null,
    budget_ceiling: 1_500_000_000,
    contract_value: 1_250_000_000,
    disbursed: 250_000_000,
    financial_pct: 20,
    published: true,
    ever_published: true,
    version: 1,
    updated_at: '2027-07-01T03:00:00Z',
    cover_path: null,
    schedule: [
      { date: '2027-01-01', planned_pct: 0 },
      { date: '2027-12-31', planned_pct: 100 },
    ],
    original_schedule: null,
    updates: [buildProgressUpdate()],
    changes: [],
    media: [],
    cameras: [],
    supervisor_ids: [],
    supervisors: [],
    ...overrides,
  };
}

type ChangeRecord = Omit<ProjectChange, 'kind' | 'old_value' | 'new_value'>;

/** The fields that every kind of change has. */
export function buildChangeRecord(overrides: Partial<ChangeRecord> = {}): ChangeRecord {
  return {
    id: '00000000-0000-4000-8000-0000000000c1',
    date: '2027-06-15',
    created_at: '2027-06-15T12:00:00Z',
    reason: null,
    author_name: null,
    ...overrides,
  };
}
