import { useTranslation } from 'react-i18next';

import { statusStyles } from '@/theme/statusStyles';
import { useTheme } from '@/theme/useTheme';

import type { Series } from '../components/chart/ChartSeries';
import type { ProjectDetail } from '../types';
import { listActualPoints, toChartPoints, type ChartReading } from '../utils/chartReadings';

/** The actual line, the plan, and the original plan when it differs. */
export function useProgressSeries(project: ProjectDetail, readings: ChartReading[]): Series[] {
  const { t } = useTranslation(['projects', 'common']);
  const { colors } = useTheme();
  const series: Series[] = [
    {
      kind: 'actual',
      label: t('common:progress.actual'),
      color: colors[statusStyles[project.status].color],
      points: listActualPoints(readings),
      originDate: project.start_date,
    },
    {
      kind: 'planned',
      label: t('common:progress.planned'),
      color: colors.muted,
      points: readings.map(({ date, plannedPct }) => ({ date, pct: plannedPct })),
    },
  ];
  if (project.original_schedule) {
    series.push({
      kind: 'original',
      label: t('chart.originalPlan'),
      color: colors.muted,
      points: toChartPoints(project.original_schedule),
    });
  }
  return series;
}
