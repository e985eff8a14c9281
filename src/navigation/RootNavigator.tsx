import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { View } from 'react-native';

import { useIsDesktop } from '@/theme/useIsDesktop';

import { NavigationRail } from './NavigationRail';
import { NotFoundScreen } from './NotFoundScreen';
import { ScreenLayout } from './ScreenLayout';
import { screens } from './screens';
import { TabNavigator } from './TabNavigator';
import { STACK_NAMES } from './tabs';
import type { StackParams } from './types';

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator() {
  const isDesktop = useIsDesktop();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      layout={({
        state: {
          routes: [tabsRoute],
        },
        children,
      }) => (
        <View className="flex-1 flex-row">
          {isDesktop && (
            <NavigationRail
              selectedTabName={(tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? 'Map'}
            />
          )}
          <View className="flex-1">{children}</View>
        </View>
      )}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {STACK_NAMES.map((name) => {
        const { component, access } = screens[name];
        return (
          component && (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              layout={({ children }) => <ScreenLayout access={access}>{children}</ScreenLayout>}
            />
          )
        );
      })}
      <Stack.Screen name="NotFound" component={NotFoundScreen} />
    </Stack.Navigator>
  );
}
