import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schema } from '@/api/types';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { PROJECT_STATUSES, statusStyles, type ProjectStatus } from '@/theme/statusStyles';
import { useTheme } from '@/theme/useTheme';
import { formatNumber } from '@/utils/numbers';

type StatusCountsCardProps = {
  counts: Schema<'StatusCounts'>;
  onPressStatus: (status: ProjectStatus) => void;
};

export function StatusCountsCard({ counts, onPressStatus }: StatusCountsCardProps) {
  const { colors } = useTheme();
  const statuses = PROJECT_STATUSES.filter((status) => counts[status] > 0);

  return (
    <Card className="gap-3">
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
      <View className="flex-row flex-wrap gap-2">
        {statuses.map((status) => (
          <StatusTile
            key={status}
            status={status}
            count={counts[status]}
            onPress={() => onPressStatus(status)}
          />
        ))}
      </View>
    </Card>
  );
}

type StatusTileProps = { status: ProjectStatus; count: number; onPress: () => void };

function StatusTile({ status, count, onPress }: StatusTileProps) {
  const { t } = useTranslation();
  const { getTint } = useTheme();
  const { color, icon } = statusStyles[status];
  const label = t(`status.${status}`);
  return (
    <Touchable
      aria-label={`${count} ${label}`}
      onPress={onPress}
      className="min-w-[26%] max-w-full grow"
    >
      <View
        className="grow rounded-control px-2.5 py-1.5"
        style={{ backgroundColor: getTint(color) }}
      >
        <View className="flex-row items-center gap-1.5">
          <Icon name={icon} size={15} color={color} />
          <Text variant="heading" color={color}>
            {formatNumber(count)}
          </Text>
        </View>
        <Text variant="small" weight="bold" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
