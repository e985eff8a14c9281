import type { Schema } from '@/api/types';
import type { ProjectDetail } from '@/features/projects/types';

import { isReasonRequired, isSameValue } from './formValues';
import type { ValidProjectValues } from './projectSchema';
import { resolvePoints } from './schedule';

function toProjectFields(values: ValidProjectValues) {
  return {
    // The input wraps, so a paste or the browser's Enter key can add a line break.
    name: values.name.replace(/\s*\n\s*/g, ' '),
    category: values.category,
    description: values.description || null,
    ...values.location,
    address: values.address,
    contractor: values.contractor,
    contract_number: values.contract_number || null,
    funding_source: values.funding_source || null,
    budget_year: values.budget_year ? Number(values.budget_year) : null,
    budget_ceiling: values.budget_ceiling,
    contract_value: values.contract_value,
    disbursed: values.disbursed ?? 0,
    start_date: values.start_date,
    end_date: values.end_date,
    schedule: resolvePoints(values.schedule, values),
    physical_note: values.physical_note,
    supervisor_ids: values.supervisor_ids,
    published: values.published,
  };
}

export function toCreateBody(values: ValidProjectValues, id: string): Schema<'ProjectCreate'> {
  return { id, ...toProjectFields(values), actual_pct: values.actual_pct };
}

export function getChangedFields(
  values: ValidProjectValues,
  project: ProjectDetail,
): Schema<'ProjectUpdate'> {
  const savedFields: Record<string, unknown> = {
    ...project,
    supervisor_ids: [...project.supervisor_ids].sort(),
  };
  return Object.fromEntries(
    Object.entries(toProjectFields(values)).filter(
      ([field, value]) => !isSameValue(value, savedFields[field]),
    ),
  );
}

/**
 * Sends only what differs from `project`. A progress update changes `physical_note` without a new
 * `version`, so sending every field could restore an older note.
 */
export function toUpdateBody(
  values: ValidProjectValues,
  project: ProjectDetail,
): Schema<'ProjectUpdate'> {
  const changedFields = getChangedFields(values, project);
  const isReasonUsed = isReasonRequired(values, project) || 'disbursed' in changedFields;
  return {
    ...changedFields,
    version: project.version,
    ...(isReasonUsed && values.change_reason ? { change_reason: values.change_reason } : {}),
  };
}
