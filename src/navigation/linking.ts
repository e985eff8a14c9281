import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';

import { getAppUrl } from '@/api/urls';

import { APP_SCHEME_PREFIX, getLaunchUrl, subscribeToUrls } from './incomingUrls';
import { screens, type ScreenParams } from './screens';
import { STACK_NAMES, TAB_NAMES } from './tabs';
import type { StackParams } from './types';

function getPathConfigs(names: (keyof ScreenParams)[]) {
  return Object.fromEntries(
    names.map((name) => [name, { path: screens[name].path, parse: screens[name].parse }]),
  );
}

export const linking: LinkingOptions<StackParams> = {
  prefixes: [APP_SCHEME_PREFIX, getAppUrl('/')],
  getInitialURL: getLaunchUrl,
  subscribe: subscribeToUrls,
  config: {
    // The browser reports the whole path; on the phone, a prefix above removes /app.
    path: Platform.OS === 'web' ? 'app' : undefined,
    // A deep link opens above the tabs, so Back stays in the app.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: getPathConfigs(TAB_NAMES) },
      ...getPathConfigs(STACK_NAMES),
      NotFound: '*',
    },
  },
};
