import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { formatDate, formatRelativeTime } from '@/utils/dates';

import { isOpenStatus } from '../reportStyles';
import type { ReportSummary } from '../types';
import { ReportCard } from './ReportCard';
import { StatusSteps } from './StatusSteps';

export function OwnReportCard({ report }: { report: ReportSummary }) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const { id, status, staff_note, unread, updated_at } = report;
  const time = formatRelativeTime(updated_at);

  return (
    <ReportCard
      report={report}
      onPress={() => navigation.navigate('ReportDetail', { reportId: id })}
    >
      {isOpenStatus(status) && <StatusSteps status={status} />}
      {staff_note ? (
        <View className="rounded-[10px] bg-background px-3 py-2.5">
          <Text variant="caption" color="muted">
            <Text weight="bold" color="foreground">
              {t('department')}
            </Text>
            {` · ${formatDate(updated_at, 'd MMM')}`}
          </Text>
          <Text variant="caption" numberOfLines={4}>
            {staff_note}
          </Text>
        </View>
      ) : null}
      {unread && (
        <View className="flex-row items-center gap-2">
          <View className="h-2 w-2 rounded-full bg-accent" />
          <Text variant="caption" weight="bold" className="shrink">
            {t('list.unread', { time })}
          </Text>
        </View>
      )}
      {!unread && !staff_note && (
        <Text variant="caption" color="muted">
          {t(status === 'submitted' ? 'list.sent' : 'list.updated', { time })}
        </Text>
      )}
    </ReportCard>
  );
}
