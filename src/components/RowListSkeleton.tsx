import { View } from 'react-native';

import { Card } from './Card';
import { Skeleton } from './Skeleton';

/** Stands in for a list whose rows have a round picture beside two lines. */
export function RowListSkeleton({ count = 6 }: { count?: number }) {
  return (
    <View className="gap-2.5 px-4">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3">
          <View className="h-11 w-11 rounded-full bg-border" />
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-4 w-4/5" />
            <Skeleton className="h-3 w-2/5" />
          </View>
        </Card>
      ))}
    </View>
  );
}
