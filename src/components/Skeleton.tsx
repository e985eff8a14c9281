import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from './Card';
import { Pulse } from './Pulse';

/** One grey block; size it with `className`. */
export function Skeleton({ className }: { className: string }) {
  return <View className={clsx('rounded-md bg-border', className)} />;
}

/** Pulses the blocks inside it, and announces them as one loading indicator. */
export function SkeletonGroup({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      className="shrink overflow-hidden"
    >
      <Pulse>{children}</Pulse>
    </View>
  );
}

export function CardListSkeleton({ count = 4 }: { count?: number }) {
  return (
    <View className="gap-3 p-4">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="gap-3">
          <View className="flex-row items-center justify-between">
            <Skeleton className="h-3 w-32" />
            <Skeleton className="h-5 w-16" />
          </View>
          <Skeleton className="h-4 w-4/5" />
          <Skeleton className="h-2 w-full" />
          <Skeleton className="h-3 w-1/2" />
        </Card>
      ))}
    </View>
  );
}
