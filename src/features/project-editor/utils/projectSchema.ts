import { z } from 'zod/v3';

import { createIssue } from '@/components/form/useZodForm';
import type { ProjectDetail } from '@/features/projects/types';
import type { ErrorCode } from '@/i18n/errorMessages';

import { isReasonRequired, type ProjectFormValues } from './formValues';
import {
  isSupportedDate,
  isSupportedYear,
  MAX_LENGTHS,
  MAX_RUPIAH,
  MAX_SCHEDULE_POINTS,
  MAX_SUPERVISOR_COUNT,
  MIN_NAME_LENGTH,
} from './limits';
import { findScheduleViolation, isValidRange, resolvePoints, type ScheduleDraft } from './schedule';

/** An empty field fails without aborting, so the rules across fields report in the same pass. */
function requireValue<Value>(schema: z.ZodType<Value>) {
  return schema
    .nullable()
    .refine((value): value is Value => value !== null, createIssue('required'));
}

function limitText(maxLength: number) {
  return z.string().trim().max(maxLength);
}

const rupiahSchema = z.number().max(MAX_RUPIAH);

export const dateSchema = z
  .string()
  .min(1)
  .refine((date) => date === '' || isSupportedDate(date), createIssue('year_out_of_range'));

const fieldsSchema = z.object({
  name: limitText(MAX_LENGTHS.name).min(MIN_NAME_LENGTH),
  category: requireValue(z.custom<ProjectDetail['category']>((value) => value !== null)),
  description: limitText(MAX_LENGTHS.note),
  location: requireValue(z.object({ lat: z.number(), lng: z.number() })),
  address: limitText(MAX_LENGTHS.address),
  contractor: limitText(MAX_LENGTHS.contractor),
  contract_number: limitText(MAX_LENGTHS.shortText),
  funding_source: limitText(MAX_LENGTHS.shortText),
  budget_year: z
    .string()
    .trim()
    .refine(
      (text) => text === '' || (/^\d+$/.test(text) && isSupportedYear(Number(text))),
      createIssue('year_out_of_range'),
    ),
  budget_ceiling: requireValue(rupiahSchema),
  contract_value: requireValue(rupiahSchema),
  disbursed: rupiahSchema.nullable(),
  start_date: dateSchema,
  end_date: dateSchema,
  schedule: z.custom<ScheduleDraft>(),
  actual_pct: z.number().min(0).max(100).nullable(),
  physical_note: limitText(MAX_LENGTHS.note),
  supervisor_ids: z.array(z.string()).max(MAX_SUPERVISOR_COUNT),
  published: z.boolean(),
  change_reason: limitText(MAX_LENGTHS.reason),
});

export type ValidProjectValues = z.output<typeof fieldsSchema>;

function exceeds(amount: number | null, limit: number | null): boolean {
  return amount !== null && limit !== null && amount > limit;
}

/** `project` is the saved version that an edit starts from. */
export function createProjectSchema(project: ProjectDetail | undefined) {
  return fieldsSchema.superRefine((values: ProjectFormValues, context) => {
    const addIssue = (field: keyof ProjectFormValues, code: ErrorCode, limit?: number) =>
      context.addIssue(createIssue(code, { path: [field], limit }));

    if (exceeds(values.contract_value, values.budget_ceiling)) {
      addIssue('contract_value', 'exceeds_budget_ceiling');
    }
    if (exceeds(values.disbursed, values.contract_value)) {
      addIssue('disbursed', 'exceeds_contract_value');
    }
    if (values.end_date && values.end_date <= values.start_date) {
      addIssue('end_date', 'not_after_start_date');
    }
    if (isValidRange(values)) {
      const points = resolvePoints(values.schedule, values);
      const violation = findScheduleViolation(points, values);
      if (violation) addIssue('schedule', violation.code);
      if (points.length > MAX_SCHEDULE_POINTS)
        addIssue('schedule', 'too_many', MAX_SCHEDULE_POINTS);
    }
    if (!values.change_reason && isReasonRequired(values, project)) {
      addIssue('change_reason', 'required');
    }
  });
}
