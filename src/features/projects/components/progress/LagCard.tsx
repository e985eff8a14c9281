import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatDate } from '@/utils/dates';
import { formatPercent } from '@/utils/numbers';

import type { ProjectDetail } from '../../types';

const MIN_DAYS_AS_WEEKS = 14;
const MIN_DAYS_AS_MONTHS = 90;
const DAYS_PER_WEEK = 7;
const DAYS_PER_MONTH = 30.44;

function describeLag(days: number, t: TFunction<'projects'>): string {
  if (days < MIN_DAYS_AS_WEEKS) return t('lag.days', { count: days });
  if (days < MIN_DAYS_AS_MONTHS) return t('lag.weeks', { count: Math.round(days / DAYS_PER_WEEK) });
  return t('lag.months', { count: Math.round(days / DAYS_PER_MONTH) });
}

export function LagCard({ project }: { project: ProjectDetail }) {
  const { t } = useTranslation('projects');
  const { lag, actual_pct: actualPct } = project;
  if (!lag || lag.days < 1) return null;

  const date = formatDate(lag.planned_date);
  return (
    <Card accessible className="flex-row items-center gap-3">
      <Icon
        name="hourglass-outline"
        size={24}
        color={project.status === 'late' ? 'danger' : 'warning'}
      />
      <View className="flex-1">
        <Text weight="bold">{describeLag(lag.days, t)}</Text>
        <Text variant="caption" color="muted">
          {actualPct === 0
            ? t('lag.notStarted', { date })
            : t('lag.plannedFor', { value: formatPercent(actualPct), date })}
        </Text>
      </View>
    </Card>
  );
}
