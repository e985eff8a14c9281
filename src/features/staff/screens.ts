import type { ScreenDefinitions } from '@/navigation/screenDefinition';

export type StaffParams = {
  StaffList: undefined;
  StaffEditor: undefined;
};

export const staffScreens: ScreenDefinitions<StaffParams> = {
  StaffList: { path: 'staff', access: 'admin' },
  StaffEditor: { path: 'staff/new', access: 'admin' },
};
