import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { OutboxItemCard } from '@/features/outbox/components/OutboxItemCard';
import type { ProjectDetail } from '@/features/projects/types';
import { usePendingUpdates } from '@/offline';

/** The project's updates that are still on this device. */
export function PendingUpdates({ project }: { project: Pick<ProjectDetail, 'id'> }) {
  const { t } = useTranslation('progress');
  const items = usePendingUpdates(project.id);
  if (items.length === 0) return null;

  return (
    <View className="gap-2">
      <Text role="heading" variant="overline" className="px-1">
        {t('pendingTitle')}
      </Text>
      {items.map((item) => (
        <OutboxItemCard key={item.id} item={item} isInsideProject />
      ))}
    </View>
  );
}
