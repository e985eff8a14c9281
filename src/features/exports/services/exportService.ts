import { getLanguage, i18n } from '@/i18n/i18n';
import { toCalendarDate } from '@/utils/dates';

import { downloadFile } from './downloadFile';

function createBaseName(subject: 'recap' | 'reports' | 'projects', year?: number): string {
  const parts = [i18n.t(`exports:fileNames.${subject}`), year, toCalendarDate(new Date())];
  return parts.filter(Boolean).join('_');
}

export function downloadRecap(year?: number): Promise<void> {
  const request = { url: '/exports/recap.xlsx', params: { year, language: getLanguage() } };
  return downloadFile(request, createBaseName('recap', year), 'xlsx');
}

export function downloadReports(): Promise<void> {
  const request = { url: '/exports/reports.xlsx', params: { language: getLanguage() } };
  return downloadFile(request, createBaseName('reports'), 'xlsx');
}

export function downloadProjectsCsv(): Promise<void> {
  return downloadFile({ url: '/open-data/projects.csv' }, createBaseName('projects'), 'csv');
}

export function downloadOc4idsPackage(): Promise<void> {
  return downloadFile({ url: '/open-data/oc4ids.json' }, createBaseName('projects'), 'json');
}
