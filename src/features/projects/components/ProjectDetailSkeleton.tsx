import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';

export function ProjectDetailSkeleton() {
  return (
    <View className="gap-3 p-4">
      <View className="flex-row items-center justify-between">
        <Skeleton className="h-3 w-40" />
        <Skeleton className="h-6 w-16" />
      </View>
      <Skeleton className="h-7 w-4/5" />
      <Skeleton className="my-2 h-5 w-full" />
      <Card className="gap-3">
        <Skeleton className="h-40 w-full" />
        <Skeleton className="h-2 w-full" />
        <Skeleton className="h-4 w-2/3" />
      </Card>
      <Card className="gap-4">
        <Skeleton className="h-4 w-full" />
        <Skeleton className="h-4 w-full" />
        <Skeleton className="h-4 w-full" />
      </Card>
    </View>
  );
}
