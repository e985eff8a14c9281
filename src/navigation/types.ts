import type { NavigatorScreenParams } from '@react-navigation/native';

import type { ScreenParams } from './screens';

export type TabName = 'Map' | 'Projects' | 'Reports' | 'Alerts' | 'Account';
export type TabParams = Pick<ScreenParams, TabName>;

export type StackName = Exclude<keyof ScreenParams, TabName>;
export type StackParams = Pick<ScreenParams, StackName> & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  NotFound: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackParams {}
  }
}
