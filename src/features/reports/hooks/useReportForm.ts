import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod/v3';

import { applyServerErrors } from '@/components/form/applyServerErrors';
import { createIssue, useZodForm } from '@/components/form/useZodForm';
import { localFileSchema, toApiError, type ReportItem } from '@/offline';

import type { ReportCategory } from '../types';

export const MAX_PHOTO_COUNT = 4;
const MIN_DESCRIPTION_LENGTH = 10;
export const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_ADDRESS_LENGTH = 300;

const coordinateSchema = z
  .number()
  .nullable()
  .refine((value): value is number => value !== null, createIssue('location_required'));

const reportSchema = z.object({
  category: z
    .custom<ReportCategory | null>()
    .refine((value): value is ReportCategory => value !== null, createIssue('category_required')),
  photos: z
    .array(localFileSchema)
    .max(MAX_PHOTO_COUNT)
    .refine((photos) => photos.length > 0, createIssue('photo_required')),
  lat: coordinateSchema,
  lng: coordinateSchema,
  address: z.string().trim().max(MAX_ADDRESS_LENGTH),
  description: z.string().trim().min(MIN_DESCRIPTION_LENGTH).max(MAX_DESCRIPTION_LENGTH),
});

export type ReportFormValues = z.output<typeof reportSchema>;
export type ReportForm = ReturnType<typeof useReportForm>;

/** An empty form, or the values of a queued `item` with the server's reasons for refusing it. */
export function useReportForm(item?: ReportItem) {
  const form = useZodForm(reportSchema, {
    category: item?.values.category ?? null,
    photos: item?.photos ?? [],
    lat: item?.values.lat ?? null,
    lng: item?.values.lng ?? null,
    address: item?.values.address ?? '',
    description: item?.values.description ?? '',
  });

  const showRefusal = useEffectEvent(() => {
    if (item?.state === 'failed' && item.error) applyServerErrors(form, toApiError(item.error));
  });
  useEffect(() => showRefusal(), []);

  return form;
}
