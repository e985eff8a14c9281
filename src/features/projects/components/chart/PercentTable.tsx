import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { formatDate } from '@/utils/dates';
import { formatPercent } from '@/utils/numbers';

import type { Series } from './ChartSeries';

type PercentTableProps = { series: Pick<Series, 'label' | 'points'>[] };

/** A chart's series as text: one row a date, one column a series. */
export function PercentTable({ series }: PercentTableProps) {
  const { t } = useTranslation('projects');
  const dates = new Set(series.flatMap(({ points }) => points.map((point) => point.date)));

  return (
    <View role="table">
      <View role="row" className="flex-row items-end gap-2 pb-2">
        <Text role="columnheader" variant="overline" className="flex-[1.3]">
          {t('chart.date')}
        </Text>
        {series.map(({ label }) => (
          <Text key={label} role="columnheader" variant="overline" className="flex-1 text-right">
            {label}
          </Text>
        ))}
      </View>
      {[...dates].sort().map((date) => (
        <View
          key={date}
          accessible
          role="row"
          className="flex-row gap-2 border-t border-border py-2"
        >
          <Text role="rowheader" variant="caption" color="muted" className="flex-[1.3]">
            {formatDate(date)}
          </Text>
          {series.map(({ label, points }) => {
            const point = points.find((candidate) => candidate.date === date);
            return (
              <Text key={label} role="cell" variant="caption" className="flex-1 text-right">
                {point ? formatPercent(point.pct) : '—'}
              </Text>
            );
          })}
        </View>
      ))}
    </View>
  );
}
