import { lazyScreen, type ScreenDefinitions } from '@/navigation/screenDefinition';

import type { TriageFilters } from './types';

export type TriageParams = Omit<TriageFilters, 'q'> & {
  view?: 'map';
  /** The report that the desktop layout shows beside the list. */
  selectedId?: string;
};

export type ReportsParams = {
  Reports: TriageParams | undefined;
  NewReport: { itemId?: string } | undefined;
  ReportDetail: { reportId: string };
};

export const reportsScreens: ScreenDefinitions<ReportsParams> = {
  Reports: {
    path: 'reports',
    component: lazyScreen(() => import('./screens/ReportsScreen'), 'ReportsScreen'),
  },
  NewReport: {
    path: 'new-report',
    access: 'signedIn',
    component: lazyScreen(() => import('./screens/NewReportScreen'), 'NewReportScreen'),
  },
  ReportDetail: {
    path: 'reports/:reportId',
    access: 'signedIn',
    component: lazyScreen(() => import('./screens/ReportDetailScreen'), 'ReportDetailScreen'),
  },
};
