import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { MiniMap } from '@/features/map/components/MiniMap';

import { openDirections } from '../../services/externalApps';
import type { ReportSummary } from '../../types';

type LocationCardProps = { report: ReportSummary; hasDirections: boolean };

export function LocationCard({ report, hasDirections }: LocationCardProps) {
  const { t } = useTranslation('reports');
  const { lat, lng, address, district } = report;
  return (
    <Card isPadded={false}>
      <MiniMap lat={lat} lng={lng} />
      <View className="flex-row flex-wrap items-center gap-x-3 px-4 py-3">
        <View className="min-w-40 flex-1">
          {address ? <Text selectable>{address}</Text> : null}
          <Text variant="caption" color="muted">
            {t('detail.district', { district })}
          </Text>
        </View>
        {hasDirections && (
          <Button
            variant="text"
            icon="navigate"
            label={t('detail.directions')}
            onPress={() =>
              openDirections(report).catch(() => showToast(t('detail.noMapApp'), 'error'))
            }
          />
        )}
      </View>
    </Card>
  );
}
