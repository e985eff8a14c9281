import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';

export function ReportListSkeleton() {
  return (
    <View className="gap-3 px-4">
      {Array.from({ length: 3 }, (_, index) => (
        <Card key={index} className="gap-3">
          <View className="flex-row gap-3">
            <Skeleton className="h-16 w-16" />
            <View className="flex-1 gap-2.5">
              <Skeleton className="h-3 w-1/2" />
              <Skeleton className="h-4 w-full" />
              <Skeleton className="h-4 w-2/3" />
            </View>
          </View>
          <Skeleton className="h-3 w-2/5" />
        </Card>
      ))}
    </View>
  );
}
