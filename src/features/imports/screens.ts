import { lazyScreen, type ScreenDefinitions } from '@/navigation/screenDefinition';

export type ImportsParams = {
  Import: undefined;
};

export const importsScreens: ScreenDefinitions<ImportsParams> = {
  Import: {
    path: 'import',
    access: 'admin',
    component: lazyScreen(() => import('./screens/ImportScreen'), 'ImportScreen'),
  },
};
