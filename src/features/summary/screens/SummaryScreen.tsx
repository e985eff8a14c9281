import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip, ChipRow } from '@/components/Chip';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { useRefreshControl } from '@/components/useRefreshControl';
import { ExportButton } from '@/features/exports/components/ExportButton';
import { useScreenParams, useSetScreenParams } from '@/navigation/hooks';

import { SummaryCards } from '../components/SummaryCards';
import { useRefetchSummary, useSummaryQuery } from '../hooks/useSummaryQueries';

export function SummaryScreen() {
  const { t } = useTranslation('summary');
  const requestedYear = useScreenParams<'Summary'>()?.year;
  const setParams = useSetScreenParams<'Summary'>();
  const query = useSummaryQuery(requestedYear);
  const refetch = useRefetchSummary();
  const refreshControl = useRefreshControl({ refetch, isPaused: query.isPaused });

  // The previous year's data keeps the year chips in place, but its figures must not show.
  const summary = query.isPlaceholderData ? undefined : query.data;
  const year = requestedYear ?? summary?.year;
  const years = query.data?.years ?? [];
  const hasOtherYears = years.some((option) => option !== year);

  return (
    <Screen
      title={year ? t('titleWithYear', { year }) : t('title')}
      actions={year ? <ExportButton kind="projects" year={year} /> : null}
    >
      <View className="py-1.5">
        {hasOtherYears && (
          <ChipRow>
            {years.map((option) => (
              <Chip
                key={option}
                label={String(option)}
                isSelected={option === year}
                onPress={() => setParams({ year: option })}
              />
            ))}
          </ChipRow>
        )}
      </View>
      <QueryState query={{ ...query, data: summary }}>
        {(data) => (
          <ScrollView
            key={data.year}
            refreshControl={refreshControl}
            contentContainerClassName="grow px-4 pb-4 pt-1"
          >
            <SummaryCards summary={data} />
          </ScrollView>
        )}
      </QueryState>
    </Screen>
  );
}
