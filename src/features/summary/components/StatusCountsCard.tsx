import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schema } from '@/api/types';
import { Card } from '@/components/Card';
import { Pill } from '@/components/Pill';
import { Touchable } from '@/components/Touchable';
import { PROJECT_STATUSES, statusStyles, type ProjectStatus } from '@/theme/statusStyles';
import { useTheme } from '@/theme/useTheme';
import { formatNumber } from '@/utils/numbers';

type StatusCountsCardProps = {
  counts: Schema<'StatusCounts'>;
  onPressStatus: (status: ProjectStatus) => void;
};

export function StatusCountsCard({ counts, onPressStatus }: StatusCountsCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const statuses = PROJECT_STATUSES.filter((status) => counts[status] > 0);

  return (
    <Card className="gap-1 pb-1.5">
      <View aria-hidden className="h-3.5 flex-row gap-[3px]">
        {statuses.map((status) => (
          <View
            key={status}
            className="min-w-1.5 basis-0 rounded"
            style={{
              flexGrow: counts[status],
              backgroundColor: colors[statusStyles[status].pinColor],
            }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-1.5">
        {statuses.map((status) => (
          <Touchable
            key={status}
            onPress={() => onPressStatus(status)}
            className="min-h-11 max-w-full justify-center"
          >
            <Pill
              label={`${formatNumber(counts[status])} ${t(`status.${status}`)}`}
              color={statusStyles[status].color}
              icon={statusStyles[status].icon}
            />
          </Touchable>
        ))}
      </View>
    </Card>
  );
}
