import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '@/theme/useTheme';

/** Pull to refresh for a list's `refreshControl`. Background refetches show no spinner. */
export function useRefreshControl(query: { refetch: () => Promise<unknown>; isPaused: boolean }) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      // Offline, the refetch stays paused until the connection returns.
      refreshing={isRefreshing && !query.isPaused}
      onRefresh={refresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}
