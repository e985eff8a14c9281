import { lazyScreen, type ScreenDefinitions } from '@/navigation/screenDefinition';

export type CamerasParams = {
  CameraEditor: { projectId: string; cameraId?: string };
};

export const camerasScreens: ScreenDefinitions<CamerasParams> = {
  CameraEditor: {
    path: 'projects/:projectId/camera-editor/:cameraId?',
    access: 'admin',
    component: lazyScreen(() => import('./screens/CameraEditorScreen'), 'CameraEditorScreen'),
  },
};
