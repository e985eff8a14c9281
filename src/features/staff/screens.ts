import { lazyScreen, type ScreenDefinitions } from '@/navigation/screenDefinition';

export type StaffParams = {
  StaffList: undefined;
  StaffEditor: { staffId?: string } | undefined;
};

export const staffScreens: ScreenDefinitions<StaffParams> = {
  StaffList: {
    path: 'staff',
    access: 'admin',
    component: lazyScreen(() => import('./screens/StaffListScreen'), 'StaffListScreen'),
  },
  StaffEditor: {
    path: 'staff-editor/:staffId?',
    access: 'admin',
    component: lazyScreen(() => import('./screens/StaffEditorScreen'), 'StaffEditorScreen'),
  },
};
