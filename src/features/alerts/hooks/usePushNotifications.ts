import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getLanguage } from '@/i18n/i18n';
import { useSessionStore } from '@/session/sessionStore';

import { registerDevice } from '../services/alertService';
import { pushClient } from '../services/pushClient';
import { usePushPermission } from './usePushPermission';

/** Keeps this device registered for the signed-in user, and refreshes data when a push arrives. */
export function usePushNotifications(): void {
  // Renders again when the language changes.
  useTranslation();
  const language = getLanguage();
  const queryClient = useQueryClient();
  const { token: sessionToken, profile } = useSessionStore();
  const { permission } = usePushPermission();

  // As a query, a failed registration runs again on reconnect and when the app returns.
  useQuery({
    queryKey: ['pushRegistration', sessionToken, language],
    queryFn: async () => {
      await registerDevice({ token: await pushClient.getToken(), language });
      return true;
    },
    enabled: permission === 'granted' && profile !== null && !profile.must_change_password,
    // Unlike Infinity, 'static' also ignores the invalidation below.
    staleTime: 'static',
    gcTime: 0,
  });

  useEffect(
    () => pushClient.subscribeToArrivals(() => void queryClient.invalidateQueries()),
    [queryClient],
  );

  useEffect(() => {
    // Delivered notifications name unpublished projects and private reports.
    if (sessionToken === null) void pushClient.dismissAll();
  }, [sessionToken]);
}
