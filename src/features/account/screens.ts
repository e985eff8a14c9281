import type { ScreenDefinitions } from '@/navigation/screenDefinition';

export type AccountParams = {
  Account: undefined;
  SignIn: undefined;
  ChangePassword: undefined;
};

export const accountScreens: ScreenDefinitions<AccountParams> = {
  Account: { path: 'account' },
  SignIn: { path: 'sign-in' },
  ChangePassword: { path: 'account/password', access: 'staff' },
};
