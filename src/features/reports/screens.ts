import type { ScreenDefinitions } from '@/navigation/screenDefinition';

export type ReportsParams = {
  Reports: undefined;
  NewReport: { itemId?: string } | undefined;
  ReportDetail: { reportId: string };
};

export const reportsScreens: ScreenDefinitions<ReportsParams> = {
  Reports: { path: 'reports' },
  NewReport: { path: 'new-report', access: 'signedIn' },
  ReportDetail: { path: 'reports/:reportId', access: 'signedIn' },
};
