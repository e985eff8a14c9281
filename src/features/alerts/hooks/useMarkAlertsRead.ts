import { useMutation, useQueryClient, type InfiniteData } from '@tanstack/react-query';

import { showErrorToast } from '@/components/Toast';

import { markAlertRead, markAllAlertsRead, type AlertPage } from '../services/alertService';
import { ALERTS_QUERY_KEY } from './useAlertsQuery';

type Target = { alertId: string } | 'all';

function markPageRead(page: AlertPage, target: Target): AlertPage {
  return {
    ...page,
    unread_count: target === 'all' ? 0 : Math.max(0, page.unread_count - 1),
    items: page.items.map((alert) =>
      target === 'all' || alert.id === target.alertId ? { ...alert, read: true } : alert,
    ),
  };
}

/** The list and the badge change at once; offline, the request waits for a connection. */
export function useMarkAlertsRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (target: Target) =>
      target === 'all' ? markAllAlertsRead() : markAlertRead(target.alertId),
    networkMode: 'online',
    onMutate: async (target) => {
      await queryClient.cancelQueries({ queryKey: ALERTS_QUERY_KEY });
      queryClient.setQueryData<InfiniteData<AlertPage>>(
        ALERTS_QUERY_KEY,
        (data) => data && { ...data, pages: data.pages.map((page) => markPageRead(page, target)) },
      );
    },
    onError: (error) => showErrorToast(error),
    onSettled: () => queryClient.invalidateQueries({ queryKey: ALERTS_QUERY_KEY }),
  });
}
