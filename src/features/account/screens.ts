import { lazyScreen, type ScreenDefinitions } from '@/navigation/screenDefinition';

export type AccountParams = {
  Account: undefined;
  /** With `intent: 'report'`, a citizen continues to the report form. */
  SignIn: { intent?: 'report' } | undefined;
  ChangePassword: undefined;
  ReplacePassword: undefined;
};

const ChangePasswordScreen = lazyScreen(
  () => import('./screens/ChangePasswordScreen'),
  'ChangePasswordScreen',
);

export const accountScreens: ScreenDefinitions<AccountParams> = {
  Account: {
    path: 'account',
    component: lazyScreen(() => import('./screens/AccountScreen'), 'AccountScreen'),
  },
  SignIn: {
    path: 'sign-in',
    component: lazyScreen(() => import('./screens/SignInScreen'), 'SignInScreen'),
  },
  ChangePassword: { path: 'account/password', access: 'staff', component: ChangePasswordScreen },
  ReplacePassword: { path: 'account/temporary-password', component: ChangePasswordScreen },
};
