import { memo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/Chip';
import { SkeletonGroup } from '@/components/Skeleton';
import { PROJECT_STATUSES, type ProjectStatus, statusStyles } from '@/theme/statusStyles';
import { useIsDesktop } from '@/theme/useIsDesktop';
import { formatNumber } from '@/utils/numbers';

import type { StatusCounts } from '../utils/filterProjects';

interface StatusChipsProps {
  counts: StatusCounts;
  status: ProjectStatus | undefined;
  onChange: (status: ProjectStatus | undefined) => void;
}

function WrappingRow({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-x-2 px-4">{children}</View>;
}

interface StatusChipProps {
  /** Undefined for "All". */
  status: ProjectStatus | undefined;
  count: number;
  isSelected: boolean;
  onChange: StatusChipsProps['onChange'];
}

const StatusChip = memo(function StatusChip({
  status,
  count,
  isSelected,
  onChange,
}: StatusChipProps) {
  const { t } = useTranslation(['common', 'projectList']);
  return (
    <Chip
      label={`${status ? t(`status.${status}`) : t('projectList:all')} ${formatNumber(count)}`}
      dotColor={status && statusStyles[status].pinColor}
      isSelected={isSelected}
      onPress={() => onChange(isSelected ? undefined : status)}
    />
  );
});

export function StatusChips({ counts, status, onChange }: StatusChipsProps) {
  // A mouse cannot swipe a scrolling row.
  const Row = useIsDesktop() ? WrappingRow : ChipRow;
  return (
    <Row>
      {[undefined, ...PROJECT_STATUSES].map((option) => (
        <StatusChip
          key={option ?? 'all'}
          status={option}
          count={counts[option ?? 'all']}
          isSelected={option === status}
          onChange={onChange}
        />
      ))}
    </Row>
  );
}

export function StatusChipsSkeleton() {
  return (
    <SkeletonGroup>
      <View className="flex-row gap-2 px-4 py-1">
        <View className="h-9 w-16 rounded-full bg-border" />
        <View className="h-9 w-20 rounded-full bg-border" />
        <View className="h-9 w-32 rounded-full bg-border" />
      </View>
    </SkeletonGroup>
  );
}
