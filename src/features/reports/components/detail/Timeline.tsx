import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schema } from '@/api/types';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useTheme } from '@/theme/useTheme';
import { formatDateTime } from '@/utils/dates';

import { isOpenStatus, PROGRESS_STEPS, reportStatusStyles } from '../../reportStyles';
import type { ReportDetail, ReportStatus } from '../../types';

type Step = { status: ReportStatus; entry?: Schema<'TimelineEntry'> };

/** What has happened, followed by the steps that are still to come. */
function listSteps({ timeline, status, staff_note, updated_at }: ReportDetail): Step[] {
  // A list entry has no timeline, but it tells the latest change.
  const latestEntry = { status, note: staff_note, author_name: null, created_at: updated_at };
  const entries = timeline.length > 0 ? timeline : [latestEntry];
  const nextStatuses = isOpenStatus(status)
    ? PROGRESS_STEPS.slice(PROGRESS_STEPS.indexOf(status) + 1)
    : [];
  return [
    ...entries.map((entry) => ({ status: entry.status, entry })),
    ...nextStatuses.map((nextStatus) => ({ status: nextStatus })),
  ];
}

export function Timeline({ report, isOffline }: { report: ReportDetail; isOffline: boolean }) {
  const { t } = useTranslation('reports');
  const steps = listSteps(report);
  return (
    <Card className="gap-3">
      <Text role="heading" variant="cardTitle">
        {t('detail.timeline')}
      </Text>
      <View role="list">
        {steps.map((step, index) => (
          <TimelineStep key={index} {...step} isLast={index === steps.length - 1} />
        ))}
      </View>
      {isOffline && report.timeline.length === 0 && report.status !== 'submitted' && (
        <Text variant="caption" color="muted">
          {t('detail.timelineOffline')}
        </Text>
      )}
    </Card>
  );
}

function TimelineStep({ status, entry, isLast }: Step & { isLast: boolean }) {
  const { t } = useTranslation('reports');
  const { getTint } = useTheme();
  const { color, icon } = reportStatusStyles[status];
  const label = t(`status.${status}`);

  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="w-7 items-center">
        <View
          className="h-7 w-7 items-center justify-center rounded-full"
          style={entry && { backgroundColor: getTint(color) }}
        >
          {entry ? (
            <Icon name={icon} size={15} color={color} />
          ) : (
            <View className="h-3.5 w-3.5 rounded-full border-2 border-muted/50" />
          )}
        </View>
        {!isLast && <View className="w-0.5 flex-1 rounded-full bg-border" />}
      </View>
      <View className={clsx('flex-1 pt-0.5', !isLast && 'pb-5')}>
        {entry ? (
          <>
            <Text variant="label">{label}</Text>
            <Text variant="caption" color="muted">
              {[formatDateTime(entry.created_at), entry.author_name].filter(Boolean).join(' · ')}
            </Text>
          </>
        ) : (
          <Text color="muted" accessibilityLabel={t('detail.upcomingStep', { status: label })}>
            {label}
          </Text>
        )}
        {entry?.note ? (
          <View className="mt-2 rounded-[10px] bg-background px-3 py-2.5">
            <Text selectable>{entry.note}</Text>
          </View>
        ) : null}
      </View>
    </View>
  );
}
