import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ColorName } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { formatPercent } from '@/utils/numbers';

type ProgressBarProps = {
  /** The fill, 0 to 100. */
  actualPct: number;
  /** The tick, 0 to 100. */
  plannedPct?: number;
  color?: ColorName;
  /** Read by screen readers; defaults to the two percentages. */
  label?: string;
};

export function ProgressBar({
  actualPct,
  plannedPct,
  color = 'foreground',
  label,
}: ProgressBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const actual = formatPercent(actualPct);
  const defaultLabel =
    plannedPct === undefined
      ? actual
      : t('progress.comparison', { actual, planned: formatPercent(plannedPct) });

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label ?? defaultLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(actualPct)}
      className="h-3.5 justify-center"
    >
      <View className="h-2 overflow-hidden rounded-full bg-border">
        <View
          className="h-full rounded-full"
          style={{ width: `${actualPct}%`, backgroundColor: colors[color] }}
        />
      </View>
      {plannedPct !== undefined && (
        <View className="absolute inset-y-0 left-0 right-[7px]">
          <View className="h-full w-[7px] items-center bg-card" style={{ left: `${plannedPct}%` }}>
            <View className="h-full w-[3px] rounded-full bg-foreground" />
          </View>
        </View>
      )}
    </View>
  );
}
