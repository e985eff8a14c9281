import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schema } from '@/api/types';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useTheme } from '@/theme/useTheme';
import { formatDate } from '@/utils/dates';
import { formatRupiah } from '@/utils/numbers';

import type { ProjectChange } from '../../types';
import { toChartPoints } from '../../utils/chartReadings';
import type { Series } from '../chart/ChartSeries';
import { LineChart } from '../chart/LineChart';
import { PercentTable } from '../chart/PercentTable';

/** One changed field with its old and new values. */
export function ChangeDetails({ change }: { change: ProjectChange }) {
  return change.kind === 'schedule' ? (
    <ScheduleChange change={change} />
  ) : (
    <ValueChange change={change} />
  );
}

function formatValue(value: string | number): string {
  return typeof value === 'number' ? formatRupiah(value) : formatDate(value);
}

function ValueChange({ change }: { change: Schema<'DateChange'> | Schema<'MoneyChange'> }) {
  const { t } = useTranslation('projects');
  const label = t(`fields.${change.kind}`);
  const oldValue = formatValue(change.old_value);
  const newValue = formatValue(change.new_value);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${t('history.valueChange', { oldValue, newValue })}`}
    >
      <Text variant="label">{label}</Text>
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <Text variant="caption" color="muted">
          {oldValue}
        </Text>
        <Icon name="arrow-forward" size={13} color="muted" />
        <Text variant="caption" weight="semibold">
          {newValue}
        </Text>
      </View>
    </View>
  );
}

function ScheduleChange({ change }: { change: Schema<'ScheduleChange'> }) {
  const { t } = useTranslation('projects');
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const series: Series[] = [
    {
      kind: 'original',
      label: t('history.before'),
      color: colors.muted,
      points: toChartPoints(change.old_value),
    },
    {
      kind: 'planned',
      label: t('history.after'),
      color: colors.foreground,
      points: toChartPoints(change.new_value),
    },
  ];

  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label">{t('fields.schedule')}</Text>
        <Button
          variant="text"
          label={t(isExpanded ? 'history.hidePlans' : 'history.comparePlans')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          className="-mx-1 -my-2"
        />
      </View>
      {isExpanded && (
        <>
          <LineChart label={t('history.comparePlans')} series={series} height={150} />
          <PercentTable series={series} />
        </>
      )}
    </View>
  );
}
