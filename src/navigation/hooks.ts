import { CommonActions, useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';

import type { ScreenParams } from './screens';
import type { StackParams, TabName, TabParams } from './types';

/** `useNavigation` with the stack's `replace`, `push` and `popTo`. */
export function useStackNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}

export function useScreenParams<Name extends keyof ScreenParams>(): ScreenParams[Name] {
  return useRoute<RouteProp<ScreenParams, Name>>().params as ScreenParams[Name];
}

/** Changes params of the current screen, and so its URL. */
export function useSetScreenParams<Name extends keyof ScreenParams>() {
  const navigation = useNavigation();
  return useCallback(
    (params: Partial<NonNullable<ScreenParams[Name]>>) =>
      navigation.dispatch(CommonActions.setParams(params)),
    [navigation],
  );
}

/** Closes any stack screens and shows a tab. */
export function useOpenTab() {
  const navigation = useNavigation();
  return useCallback(
    <Name extends TabName>(screen: Name, params?: TabParams[Name]) =>
      navigation.dispatch(CommonActions.navigate('Tabs', { screen, params }, { pop: true })),
    [navigation],
  );
}
