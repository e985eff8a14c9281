import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatRelativeTime } from '@/utils/dates';

import type { ReportSummary } from '../../types';
import { ReportCard } from '../ReportCard';

type TriageCardProps = { report: ReportSummary; isSelected?: boolean; onPress: () => void };

export function TriageCard(props: TriageCardProps) {
  const { t } = useTranslation('reports');
  const { district, created_at, affected_count } = props.report;
  return (
    <ReportCard {...props}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View className="shrink flex-row items-center gap-1">
          <Icon name="location-outline" size={14} color="muted" />
          <Text variant="caption" color="muted" className="shrink">
            {district} · {formatRelativeTime(created_at)}
          </Text>
        </View>
        {affected_count !== null && affected_count > 1 && (
          <View className="flex-row items-center gap-1">
            <Icon name="people" size={15} />
            <Text variant="caption" weight="bold">
              {t('triage.affected', { count: affected_count })}
            </Text>
          </View>
        )}
      </View>
    </ReportCard>
  );
}
