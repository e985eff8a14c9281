import type { ScreenDefinitions } from '@/navigation/screenDefinition';

export type ProjectsParams = {
  ProjectDetail: { projectId: string; tab?: string };
  AuditLog: undefined;
};

export const projectsScreens: ScreenDefinitions<ProjectsParams> = {
  ProjectDetail: { path: 'projects/:projectId' },
  AuditLog: { path: 'audit-log', access: 'admin' },
};
