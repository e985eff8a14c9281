import { lazyScreen, type ScreenDefinitions } from '@/navigation/screenDefinition';

export type ProgressParams = {
  ProgressUpdate: { projectId: string; itemId?: string };
};

export const progressScreens: ScreenDefinitions<ProgressParams> = {
  ProgressUpdate: {
    path: 'projects/:projectId/update',
    access: 'staff',
    component: lazyScreen(() => import('./screens/ProgressUpdateScreen'), 'ProgressUpdateScreen'),
  },
};
