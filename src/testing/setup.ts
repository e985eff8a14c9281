import './unmountAfterEach';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { en } from '@/features/locales/en';
import { id } from '@/features/locales/id';
import { initializeI18n } from '@/i18n/i18n';
import { usePreferences } from '@/session/preferences';
import { endSession } from '@/session/sessionStore';

import { resetApiStubs } from './stubApi';

initializeI18n({ en, id });
configure({ asyncUtilTimeout: 15_000 });

// During waitFor, act() flushes the effects of a query's result at once. Elsewhere a test awaits
// its own act(), whose queue a nested call would close early.
notifyManager.setNotifyFunction((notify) => {
  if (Reflect.get(globalThis, 'IS_REACT_ACT_ENVIRONMENT')) notify();
  else act(() => notify());
});

const { queries, mutations } = queryClient.getDefaultOptions();
// An infinite gcTime starts no timer that would keep Jest running.
queryClient.setDefaultOptions({
  queries: { ...queries, retry: false, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(async () => {
  endSession();
  usePreferences.setState(usePreferences.getInitialState());
  onlineManager.setOnline(true);
  queryClient.clear();
  resetApiStubs();
  await AsyncStorage.clear();
});
