import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/Toast';
import { MiniMap } from '@/features/map/components/MiniMap';
import { openDirections } from '@/features/reports/services/externalApps';

import type { ProjectDetail } from '../../types';

export function LocationCard({ project }: { project: ProjectDetail }) {
  const { t } = useTranslation('projects');
  const { lat, lng, address } = project;
  return (
    <Card isPadded={false}>
      <MiniMap lat={lat} lng={lng} />
      <View className="flex-row flex-wrap items-center gap-x-3 px-4 py-3">
        <View className="shrink grow basis-44">
          {address ? <Text>{address}</Text> : null}
          <Text selectable variant="caption" color="muted">
            {`${lat.toFixed(5)}, ${lng.toFixed(5)}`}
          </Text>
        </View>
        <Button
          variant="text"
          icon="navigate"
          label={t('overview.directions')}
          onPress={() => openDirections(project).catch(showErrorToast)}
        />
      </View>
    </Card>
  );
}
