import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';

import type { NearbyAnswer } from '../../hooks/useNearbyPrompt';
import type { NearbyReport } from '../../types';
import { ReportStatusPill } from '../ReportStatusPill';

type NearbySheetProps = {
  isVisible: boolean;
  reports: NearbyReport[];
  onAnswer: (answer: NearbyAnswer) => void;
};

export function NearbySheet({ isVisible, reports, onAnswer }: NearbySheetProps) {
  const { t } = useTranslation('reports');
  return (
    <Sheet isVisible={isVisible} title={t('nearby.title')} onClose={() => onAnswer(null)}>
      <Text color="muted">{t('nearby.message')}</Text>
      {reports.map(({ id, status, age_days, distance_m }) => (
        <View key={id} className="gap-3 rounded-card border border-border bg-card p-4">
          <View className="flex-row flex-wrap items-start justify-between gap-2">
            <View className="shrink">
              <Text variant="cardTitle">
                {distance_m === 0 ? t('nearby.here') : t('nearby.distance', { meters: distance_m })}
              </Text>
              <Text variant="caption" color="muted">
                {age_days === 0 ? t('nearby.today') : t('nearby.age', { count: age_days })}
              </Text>
            </View>
            <ReportStatusPill status={status} />
          </View>
          <Button label={t('nearby.same')} onPress={() => onAnswer({ duplicateOfId: id })} />
        </View>
      ))}
      <Button
        variant="secondary"
        label={t('nearby.different')}
        onPress={() => onAnswer({ duplicateOfId: null })}
      />
    </Sheet>
  );
}
