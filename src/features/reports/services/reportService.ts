import { apiClient } from '@/api/client';
import type { Schema } from '@/api/types';

import type { NearbyReport, ReportCategory, ReportDetail, TriageFilters } from '../types';

/** The lookup is optional, so a weak signal must not hold up the report. */
const NEARBY_TIMEOUT_MS = 3000;

export async function fetchOwnReports(cursor: string | null): Promise<Schema<'ReportPage'>> {
  return (await apiClient.get<Schema<'ReportPage'>>('/reports', { params: { cursor } })).data;
}

export async function fetchTriagePage(
  filters: TriageFilters,
  cursor: string | null,
): Promise<Schema<'TriagePage'>> {
  const params = { ...filters, cursor };
  return (await apiClient.get<Schema<'TriagePage'>>('/reports/triage', { params })).data;
}

export async function fetchTriageMap(params: TriageFilters): Promise<Schema<'TriageMap'>> {
  return (await apiClient.get<Schema<'TriageMap'>>('/reports/triage/map', { params })).data;
}

export async function fetchNearbyReports(params: {
  category: ReportCategory;
  lat: number;
  lng: number;
}): Promise<NearbyReport[]> {
  const options = { params, timeout: NEARBY_TIMEOUT_MS };
  return (await apiClient.get<Schema<'NearbyReportList'>>('/reports/nearby', options)).data.items;
}

export async function fetchReport(reportId: string): Promise<ReportDetail> {
  return (await apiClient.get<ReportDetail>(getReportPath(reportId))).data;
}

export async function changeReportStatus(
  reportId: string,
  update: Schema<'ReportUpdate'>,
): Promise<ReportDetail> {
  return (await apiClient.patch<ReportDetail>(getReportPath(reportId), update)).data;
}

export async function deleteReport(reportId: string): Promise<void> {
  await apiClient.delete(getReportPath(reportId));
}

export async function unlinkReport(reportId: string): Promise<void> {
  await apiClient.delete(`${getReportPath(reportId)}/link`);
}

export async function markReportRead(reportId: string): Promise<void> {
  await apiClient.post(`${getReportPath(reportId)}/read`);
}

function getReportPath(reportId: string): string {
  return `/reports/${encodeURIComponent(reportId)}`;
}
