import { lazyScreen, type ScreenDefinitions } from '@/navigation/screenDefinition';

export type ProjectEditorParams = {
  ProjectEditor: { projectId?: string } | undefined;
};

export const projectEditorScreens: ScreenDefinitions<ProjectEditorParams> = {
  ProjectEditor: {
    path: 'project-editor/:projectId?',
    access: 'admin',
    component: lazyScreen(() => import('./screens/ProjectEditorScreen'), 'ProjectEditorScreen'),
  },
};
