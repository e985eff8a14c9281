import { lazyScreen, type ScreenDefinitions } from '@/navigation/screenDefinition';

import type { MediaSource } from './types';

export type MediaParams = {
  MediaViewer: { projectId: string; mediaId: string; source?: MediaSource };
  AddMedia: { projectId: string };
};

export const mediaScreens: ScreenDefinitions<MediaParams> = {
  MediaViewer: {
    path: 'projects/:projectId/media/:mediaId',
    component: lazyScreen(() => import('./screens/MediaViewerScreen'), 'MediaViewerScreen'),
  },
  AddMedia: {
    path: 'projects/:projectId/add-media',
    access: 'staff',
    component: lazyScreen(() => import('./screens/AddMediaScreen'), 'AddMediaScreen'),
  },
};
