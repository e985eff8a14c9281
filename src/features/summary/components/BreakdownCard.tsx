import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schema } from '@/api/types';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SectionCard } from '@/features/projects/components/SectionCard';
import { formatPercent, formatRupiah } from '@/utils/numbers';

import { ExpandableList } from './ExpandableList';

const INITIAL_ROW_COUNT = 6;

type Breakdown = { label: string; totals: Schema<'Totals'>; onPress?: () => void };

export function BreakdownCard({ title, rows }: { title: string; rows: Breakdown[] }) {
  return (
    <SectionCard title={title}>
      <ExpandableList
        items={rows}
        initialCount={INITIAL_ROW_COUNT}
        renderItem={(row) => <BreakdownRow key={row.label} {...row} />}
      />
    </SectionCard>
  );
}

function BreakdownRow({ label, totals, onPress }: Breakdown) {
  const { t } = useTranslation(['summary', 'projects']);
  const { actual_pct: actualPct, planned_pct: plannedPct } = totals;
  const lateCount = totals.status_counts.late;
  const hasProgress = actualPct !== null && plannedPct !== null;

  return (
    <Touchable disabled={!onPress} onPress={onPress} className="gap-1 border-t border-border py-3">
      <View className="flex-row flex-wrap items-center gap-x-1">
        <Text variant="label" className="grow">
          {label}
        </Text>
        <Text variant="caption" weight="semibold">
          {formatRupiah(totals.contract_value)}
        </Text>
        {onPress && <Icon name="chevron-forward" size={15} color="muted" />}
      </View>
      {hasProgress && (
        <View aria-hidden>
          <ProgressBar actualPct={actualPct} plannedPct={plannedPct} />
        </View>
      )}
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" color="muted">
          {t('projectCount', { count: totals.project_count })}
          {lateCount > 0 && (
            <Text color="danger">{` · ${t('lateCount', { count: lateCount })}`}</Text>
          )}
        </Text>
        {hasProgress && (
          <Text variant="caption" color="muted">
            <Text weight="bold" color="foreground">
              {formatPercent(actualPct)}
            </Text>
            {` · ${t('projects:overview.planned', { value: formatPercent(plannedPct) })}`}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
