import { lazyScreen, type ScreenDefinitions } from '@/navigation/screenDefinition';

export const PROJECT_TABS = [
  'overview',
  'finance',
  'progress',
  'media',
  'cctv',
  'comments',
] as const;

export type ProjectTab = (typeof PROJECT_TABS)[number];

export type ProjectsParams = {
  ProjectDetail: { projectId: string; tab?: ProjectTab };
  AuditLog: undefined;
};

export const projectsScreens: ScreenDefinitions<ProjectsParams> = {
  ProjectDetail: {
    path: 'projects/:projectId',
    parse: { tab: (text) => PROJECT_TABS.find((tab) => tab === text) },
    component: lazyScreen(() => import('./screens/ProjectDetailScreen'), 'ProjectDetailScreen'),
  },
  AuditLog: {
    path: 'audit-log',
    access: 'admin',
    component: lazyScreen(() => import('./screens/AuditLogScreen'), 'AuditLogScreen'),
  },
};
