import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { MiniMap } from '@/features/map/components/MiniMap';

import type { ProjectDetail } from '../../types';

export function LocationCard({ project }: { project: ProjectDetail }) {
  const { lat, lng, address } = project;
  return (
    <Card isPadded={false}>
      <MiniMap lat={lat} lng={lng} />
      <View className="flex-row gap-2.5 p-4">
        <Icon name="location-outline" color="muted" />
        <View className="flex-1">
          {address ? <Text>{address}</Text> : null}
          <Text selectable variant="caption" color="muted">
            {`${lat.toFixed(5)}, ${lng.toFixed(5)}`}
          </Text>
        </View>
      </View>
    </Card>
  );
}
