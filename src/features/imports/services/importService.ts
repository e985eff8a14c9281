import type { AxiosRequestConfig } from 'axios';

import { apiClient } from '@/api/client';
import type { Schema } from '@/api/types';
import { downloadFile } from '@/features/exports/services/downloadFile';
import { getLanguage, i18n } from '@/i18n/i18n';

import type { ImportOptions, ImportPreview, ImportResult, PickedFile } from '../types';

/** Covers 10 MB on a slow connection, and writing 10,000 projects. */
const IMPORT_TIMEOUT_MS = 300_000;

function createUpload(url: string, file: PickedFile, options: ImportOptions): AxiosRequestConfig {
  const data = new FormData();
  data.append('options', JSON.stringify({ ...options, language: getLanguage() }));
  file.appendTo(data, 'file');
  const headers = { 'Content-Type': 'multipart/form-data' };
  return { method: 'post', url, data, headers, timeout: IMPORT_TIMEOUT_MS };
}

export async function fetchPreview(
  file: PickedFile,
  options: ImportOptions,
  signal: AbortSignal,
  onUploadProgress: (fraction: number) => void,
): Promise<ImportPreview> {
  const { data } = await apiClient.request<ImportPreview>({
    ...createUpload('/imports/preview', file, options),
    signal,
    onUploadProgress: ({ progress = 0 }) => onUploadProgress(progress),
  });
  return data;
}

/** Sends the preview's own options, so that exactly what was shown is written. */
export async function confirmImport(
  file: PickedFile,
  { options, digest }: ImportPreview,
  changeReason: string,
): Promise<ImportResult> {
  const confirmedOptions = { ...options, digest, change_reason: changeReason || null };
  const request = createUpload('/imports/confirm', file, confirmedOptions);
  return (await apiClient.request<ImportResult>(request)).data;
}

export function downloadRefusedRows(file: PickedFile, options: ImportOptions): Promise<void> {
  const request = createUpload('/imports/refused-rows.xlsx', file, options);
  return downloadFile(request, i18n.t('imports:refusedRows.fileName'), 'xlsx');
}

export function downloadTemplate(): Promise<void> {
  const request = { url: '/imports/template.xlsx', params: { language: getLanguage() } };
  return downloadFile(request, i18n.t('imports:template.fileName'), 'xlsx');
}

export async function publishProjects(body: Schema<'BulkPublish'>): Promise<void> {
  await apiClient.post('/imports/publish', body, { timeout: IMPORT_TIMEOUT_MS });
}

export async function assignProjects(body: Schema<'BulkAssign'>): Promise<void> {
  await apiClient.post('/imports/assign', body, { timeout: IMPORT_TIMEOUT_MS });
}
