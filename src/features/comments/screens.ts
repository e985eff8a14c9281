import type { ScreenDefinitions } from '@/navigation/screenDefinition';

export type CommentsParams = {
  FlaggedComments: undefined;
  BlockedAuthors: undefined;
};

export const commentsScreens: ScreenDefinitions<CommentsParams> = {
  FlaggedComments: { path: 'flagged-comments', access: 'admin' },
  BlockedAuthors: { path: 'blocked-authors', access: 'signedIn' },
};
