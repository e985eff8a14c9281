import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatDate } from '@/utils/dates';

import { useIsOnline } from './useIsOnline';
import { useLastUpdatedAt } from './useLastUpdatedAt';

function OfflineMessage() {
  const { t } = useTranslation('offline');
  const updatedAt = useLastUpdatedAt();
  // The time alone would pass off an earlier day's data as today's.
  const pattern = isToday(updatedAt) ? 'HH:mm' : 'HH:mm, d MMM';
  const time = formatDate(new Date(updatedAt).toISOString(), pattern);

  return (
    <View
      role="status"
      aria-live="polite"
      className="min-h-9 flex-row items-center justify-center gap-2 bg-border px-4 py-1.5"
    >
      <Icon name="cloud-offline-outline" size={16} />
      <Text variant="caption" weight="semibold" className="shrink">
        {updatedAt ? t('banner.withTime', { time }) : t('banner.withoutData')}
      </Text>
    </View>
  );
}

export function OfflineBanner() {
  return useIsOnline() ? null : <OfflineMessage />;
}
