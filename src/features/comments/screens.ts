import { lazyScreen, type ScreenDefinitions } from '@/navigation/screenDefinition';

export type CommentsParams = {
  FlaggedComments: undefined;
  BlockedAuthors: undefined;
};

export const commentsScreens: ScreenDefinitions<CommentsParams> = {
  FlaggedComments: {
    path: 'flagged-comments',
    access: 'admin',
    component: lazyScreen(() => import('./screens/FlaggedCommentsScreen'), 'FlaggedCommentsScreen'),
  },
  BlockedAuthors: {
    path: 'blocked-authors',
    access: 'signedIn',
    component: lazyScreen(() => import('./screens/BlockedAuthorsScreen'), 'BlockedAuthorsScreen'),
  },
};
