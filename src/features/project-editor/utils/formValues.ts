import type { Schema } from '@/api/types';
import type { Coordinates } from '@/features/map/types';
import type { ProjectDetail } from '@/features/projects/types';

import { resolvePoints, toScheduleDraft, type ScheduleDraft } from './schedule';

/** The fields have the API's names, so that a server error lands on its field. */
export type ProjectFormValues = {
  name: string;
  category: Schema<'ProjectCategory'> | null;
  description: string;
  location: Coordinates | null;
  address: string;
  contractor: string;
  contract_number: string;
  funding_source: string;
  budget_year: string;
  budget_ceiling: number | null;
  contract_value: number | null;
  disbursed: number | null;
  start_date: string;
  end_date: string;
  schedule: ScheduleDraft;
  actual_pct: number | null;
  physical_note: string;
  supervisor_ids: string[];
  published: boolean;
  change_reason: string;
};

export const EMPTY_FORM_VALUES: ProjectFormValues = {
  name: '',
  category: null,
  description: '',
  location: null,
  address: '',
  contractor: '',
  contract_number: '',
  funding_source: '',
  budget_year: '',
  budget_ceiling: null,
  contract_value: null,
  disbursed: null,
  start_date: '',
  end_date: '',
  schedule: { kind: 'linear', points: [] },
  actual_pct: null,
  physical_note: '',
  supervisor_ids: [],
  published: false,
  change_reason: '',
};

export function toFormValues(project: ProjectDetail): ProjectFormValues {
  return {
    name: project.name,
    category: project.category,
    description: project.description ?? '',
    location: { lat: project.lat, lng: project.lng },
    address: project.address,
    contractor: project.contractor,
    contract_number: project.contract_number ?? '',
    funding_source: project.funding_source ?? '',
    budget_year: project.budget_year?.toString() ?? '',
    budget_ceiling: project.budget_ceiling,
    contract_value: project.contract_value,
    disbursed: project.disbursed,
    start_date: project.start_date,
    end_date: project.end_date,
    schedule: toScheduleDraft(project.schedule, project),
    actual_pct: null,
    physical_note: project.physical_note,
    supervisor_ids: [...project.supervisor_ids].sort(),
    published: project.published,
    change_reason: '',
  };
}

export function isSameValue(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** The fields whose change enters the public history only with a reason. */
export const REASON_FIELDS = [
  'start_date',
  'end_date',
  'schedule',
  'budget_ceiling',
  'contract_value',
] as const;

export function isReasonRequired(
  values: Pick<ProjectFormValues, (typeof REASON_FIELDS)[number]>,
  project: ProjectDetail | undefined,
): boolean {
  if (!project?.ever_published) return false;
  const fields = { ...values, schedule: resolvePoints(values.schedule, values) };
  return REASON_FIELDS.some((field) => !isSameValue(fields[field], project[field]));
}
