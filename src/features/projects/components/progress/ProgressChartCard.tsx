import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { statusStyles } from '@/theme/statusStyles';
import { useIsDesktop } from '@/theme/useIsDesktop';
import { useTheme } from '@/theme/useTheme';
import { formatDate } from '@/utils/dates';

import { useProgressSeries } from '../../hooks/useProgressSeries';
import type { ProjectDetail } from '../../types';
import { listChartReadings, listSelectableDates } from '../../utils/chartReadings';
import { LineChart } from '../chart/LineChart';
import { PercentTable } from '../chart/PercentTable';
import { ReadingFigures } from './ReadingFigures';

export function ProgressChartCard({ project }: { project: ProjectDetail }) {
  const { t } = useTranslation('projects');
  const { colors } = useTheme();
  const isDesktop = useIsDesktop();
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const [isTableVisible, setIsTableVisible] = useState(false);

  const { today, status } = project;
  const readings = listChartReadings(project);
  const series = useProgressSeries(project, readings);
  const todayReading = {
    date: today,
    actualPct: project.actual_pct,
    plannedPct: project.planned_pct,
  };
  const selectedReading = readings.find(({ date }) => date === selectedDate && date !== today);
  const reading = selectedReading ?? todayReading;

  // The axis extends to today for an overdue project, but not for one that is finished.
  const isTodayOnAxis =
    today >= project.start_date && (status !== 'completed' || today <= project.end_date);
  const dates = [...listSelectableDates(readings), ...(isTodayOnAxis ? [today] : [])];
  const cursor = {
    ...reading,
    // The actual line ends at the last update, which can be before today.
    actualPct: selectedReading?.actualPct,
    label: selectedReading ? formatDate(reading.date) : t('chart.today'),
    actualColor: colors[statusStyles[status].color],
  };

  return (
    <Card className="gap-2 pb-1">
      <ReadingFigures reading={reading} deficitColor={status === 'late' ? 'danger' : 'warning'} />
      <LineChart
        label={t('chart.label')}
        series={series}
        height={isDesktop ? 280 : 190}
        cursor={selectedReading || isTodayOnAxis ? cursor : undefined}
        selection={{ dates, onSelect: setSelectedDate }}
      />
      <View className="mt-1 flex-row items-center justify-between gap-3 border-t border-border pt-1">
        {selectedReading ? (
          <Button
            variant="text"
            label={t('chart.backToToday')}
            onPress={() => setSelectedDate(null)}
            className="-ml-1 shrink"
          />
        ) : (
          <Text variant="small" color="muted" className="flex-1">
            {t('chart.hint')}
          </Text>
        )}
        <Button
          variant="text"
          label={t(isTableVisible ? 'chart.hideTable' : 'chart.showTable')}
          aria-expanded={isTableVisible}
          onPress={() => setIsTableVisible(!isTableVisible)}
          className="-mr-1 shrink"
        />
      </View>
      {isTableVisible && <PercentTable series={series} />}
    </Card>
  );
}
