import {
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from '@/api/queryClient';
import { ToastHost } from '@/components/Toast';
import { STACK_NAMES } from '@/navigation/tabs';
import { ThemeProvider } from '@/theme/ThemeProvider';

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef<ParamListBase>();

/** Also the `wrapper` for renderHook. */
export function TestProviders({ children }: PropsWithChildren) {
  return (
    <SafeAreaProvider>
      <ThemeProvider>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        <ToastHost />
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

function EmptyScreen() {
  return null;
}

/** Renders a screen or component as a route above `Tabs`. Every other route is empty. */
export function renderScreen(element: ReactElement, { params }: { params?: object } = {}) {
  return render(
    <NavigationContainer
      ref={navigationRef}
      initialState={{ routes: [{ name: 'Tabs' }, { name: 'UnderTest', params }] }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {['Tabs', ...STACK_NAMES].map((name) => (
          <Stack.Screen key={name} name={name} component={EmptyScreen} />
        ))}
        <Stack.Screen name="UnderTest">{() => element}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper: TestProviders },
  );
}

/** The route that the screen navigated to: `Tabs` after going back. */
export function getCurrentRoute() {
  const route = navigationRef.getCurrentRoute();
  return { name: route?.name, params: route?.params };
}
