import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { useIsDesktop } from '@/theme/useIsDesktop';

import { ScreenLayout } from './ScreenLayout';
import { screens } from './screens';
import { TabBar } from './TabBar';
import { TabHeader } from './TabHeader';
import { TAB_NAMES } from './tabs';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  const { t } = useTranslation();
  const isDesktop = useIsDesktop();
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={(props) => !isDesktop && <TabBar {...props} />}
      screenOptions={{ header: () => <TabHeader /> }}
    >
      {TAB_NAMES.map((name) => {
        const { component, access } = screens[name];
        return (
          <Tab.Screen
            key={name}
            name={name}
            component={component}
            options={{ title: t(`tabs.${name}`) }}
            layout={({ children }) => (
              <ScreenLayout access={access} isTab>
                {children}
              </ScreenLayout>
            )}
          />
        );
      })}
    </Tab.Navigator>
  );
}
