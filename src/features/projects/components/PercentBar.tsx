import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import type { ColorName } from '@/theme/tokens';
import { formatPercent } from '@/utils/numbers';

type PercentBarProps = {
  label: string;
  /** Null when there is no contract value to divide by. */
  pct: number | null;
  plannedPct?: number | null;
  color?: ColorName;
};

export function PercentBar({ label, pct, plannedPct, color }: PercentBarProps) {
  const { t } = useTranslation('projects');
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" weight="semibold">
          {label}
        </Text>
        <Text variant="caption" color="muted">
          <Text weight="bold" color="foreground">
            {pct === null ? '—' : formatPercent(pct)}
          </Text>
          {plannedPct != null &&
            ` · ${t('overview.planned', { value: formatPercent(plannedPct) })}`}
        </Text>
      </View>
      <ProgressBar
        label={label}
        actualPct={pct ?? 0}
        plannedPct={plannedPct ?? undefined}
        color={color}
      />
    </View>
  );
}
