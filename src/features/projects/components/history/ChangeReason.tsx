import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';

export function ChangeReason({ reason }: { reason: string | null }) {
  const { t } = useTranslation('projects');
  if (!reason) return null;
  return (
    <View className="rounded-control bg-background px-3 py-2">
      <Text variant="caption">{t('history.reason', { reason })}</Text>
    </View>
  );
}
