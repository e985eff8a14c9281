import type { ScreenDefinitions } from '@/navigation/screenDefinition';

export type MediaParams = {
  MediaViewer: { projectId: string; mediaId: string };
  AddMedia: { projectId: string };
};

export const mediaScreens: ScreenDefinitions<MediaParams> = {
  MediaViewer: { path: 'projects/:projectId/media/:mediaId' },
  AddMedia: { path: 'projects/:projectId/add-media', access: 'staff' },
};
