import type { Schema } from '@/api/types';

export type ReportCategory = Schema<'ReportCategory'>;
export type ReportStatus = Schema<'ReportStatus'>;
export type ReportSummary = Schema<'ReportSummary'>;
export type ReportDetail = Schema<'ReportDetail'>;
export type NearbyReport = Schema<'NearbyReport'>;

export type TriageFilters = {
  q?: string;
  status?: ReportStatus | 'open';
  category?: ReportCategory;
  district?: string;
  sort?: Schema<'TriageSort'>;
};
