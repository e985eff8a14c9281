import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import type { ProjectDetail } from '@/features/projects/types';
import type { ColorName } from '@/theme/tokens';
import { formatDate } from '@/utils/dates';
import { formatPercent, formatSignedNumber } from '@/utils/numbers';

function Figure({ label, value, color }: { label: string; value: string; color?: ColorName }) {
  return (
    <View accessible aria-label={`${label}: ${value}`} role="group">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="heading" weight="extrabold" color={color}>
        {value}
      </Text>
    </View>
  );
}

function getChangeColor(change: number): ColorName {
  if (change === 0) return 'muted';
  return change > 0 ? 'success' : 'danger';
}

type ProgressComparisonProps = {
  project: ProjectDetail;
  today: string;
  previousPct: number;
  /** Undefined while the field holds no percentage. */
  enteredPct: number | undefined;
};

export function ProgressComparison({
  project,
  today,
  previousPct,
  enteredPct,
}: ProgressComparisonProps) {
  const { t } = useTranslation('progress');
  const shownPct = enteredPct ?? previousPct;
  const change = shownPct - previousPct;
  // Offline, the cached plan may be an earlier day's.
  const plannedLabel =
    project.today === today
      ? t('plannedToday')
      : t('plannedOn', { date: formatDate(project.today, 'd MMM') });

  return (
    <Card className="gap-3">
      <Text variant="cardTitle" numberOfLines={2}>
        {project.name}
      </Text>
      <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
        <Figure label={t('previous')} value={formatPercent(previousPct)} />
        <Figure label={plannedLabel} value={formatPercent(project.planned_pct)} />
        <Figure
          label={t('change')}
          value={enteredPct === undefined ? '—' : formatSignedNumber(change)}
          color={getChangeColor(change)}
        />
      </View>
      <ProgressBar actualPct={shownPct} plannedPct={project.planned_pct} />
    </Card>
  );
}
