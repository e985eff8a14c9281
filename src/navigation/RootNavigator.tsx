import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { View } from 'react-native';

import { useSession } from '@/session/useSession';
import { useIsDesktop } from '@/theme/useIsDesktop';

import { NavigationRail } from './NavigationRail';
import { NotFoundScreen } from './NotFoundScreen';
import { ScreenLayout } from './ScreenLayout';
import { screens } from './screens';
import { TabNavigator } from './TabNavigator';
import { STACK_NAMES } from './tabs';
import type { StackName, StackParams } from './types';

const Stack = createNativeStackNavigator<StackParams>();

function renderStackScreen(name: StackName) {
  const { component, access } = screens[name];
  return (
    <Stack.Screen
      key={name}
      name={name}
      component={component}
      layout={({ children }) => <ScreenLayout access={access}>{children}</ScreenLayout>}
    />
  );
}

export function RootNavigator() {
  const isDesktop = useIsDesktop();
  const hasTemporaryPassword = useSession().profile?.must_change_password ?? false;

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      layout={({ state, children }) => {
        const tabsRoute = state.routes.find((route) => route.name === 'Tabs');
        return (
          <View className="flex-1 flex-row">
            {isDesktop && tabsRoute && (
              <NavigationRail
                selectedTabName={
                  getFocusedRouteNameFromRoute(tabsRoute) ?? (state.index === 0 ? 'Map' : undefined)
                }
              />
            )}
            <View className="flex-1">{children}</View>
          </View>
        );
      }}
    >
      {hasTemporaryPassword ? (
        renderStackScreen('ReplacePassword')
      ) : (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {STACK_NAMES.filter((name) => name !== 'ReplacePassword').map(renderStackScreen)}
          <Stack.Screen name="NotFound" component={NotFoundScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
