import { lazyScreen, type ScreenDefinitions } from '@/navigation/screenDefinition';

export type ImportsParams = {
  Import: undefined;
  BulkActions: undefined;
};

export const importsScreens: ScreenDefinitions<ImportsParams> = {
  Import: {
    path: 'import',
    access: 'admin',
    component: lazyScreen(() => import('./screens/ImportScreen'), 'ImportScreen'),
  },
  BulkActions: {
    path: 'import/bulk',
    access: 'admin',
    component: lazyScreen(() => import('./screens/BulkActionsScreen'), 'BulkActionsScreen'),
  },
};
