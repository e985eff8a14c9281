import type { PropsWithChildren } from 'react';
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

export function StatusChips({ counts, status, onChange }: StatusChipsProps) {
  const { t } = useTranslation(['common', 'projectList']);
  // A mouse cannot swipe a scrolling row.
  const Row = useIsDesktop() ? WrappingRow : ChipRow;
  return (
    <Row>
      <Chip
        label={`${t('projectList:all')} ${formatNumber(counts.all)}`}
        isSelected={!status}
        onPress={() => onChange(undefined)}
      />
      {PROJECT_STATUSES.map((option) => (
        <Chip
          key={option}
          label={`${t(`status.${option}`)} ${formatNumber(counts[option])}`}
          dotColor={statusStyles[option].pinColor}
          isSelected={option === status}
          onPress={() => onChange(option === status ? undefined : option)}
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
