import type { UseQueryResult } from '@tanstack/react-query';
import { ScrollView, View } from 'react-native';

import { ErrorState, OfflineState } from '@/components/ScreenStates';
import { NoMatchesState, NoProjectsState } from '@/features/project-list/components/EmptyStates';
import type { ProjectSummary } from '@/features/project-list/services/projectListService';

interface MapOverlayProps {
  query: UseQueryResult<ProjectSummary[]>;
  matchCount: number;
  onClearFilters: () => void;
}

function renderState({ query, matchCount, onClearFilters }: MapOverlayProps) {
  if (query.data?.length === 0) return <NoProjectsState />;
  if (query.data) return matchCount === 0 && <NoMatchesState onClear={onClearFilters} />;
  if (query.isPaused) return <OfflineState />;
  return (
    query.isError && !query.isFetching && <ErrorState error={query.error} onRetry={query.refetch} />
  );
}

/** Says why the map has no pins. The map around it stays usable. */
export function MapOverlay(props: MapOverlayProps) {
  const state = renderState(props);
  if (!state) return null;
  return (
    <View className="pointer-events-box-none absolute inset-0 items-center justify-center px-6 py-16 web:pointer-events-none">
      <ScrollView className="w-full max-w-[360px] grow-0 rounded-sheet border border-border bg-card web:pointer-events-auto">
        {state}
      </ScrollView>
    </View>
  );
}
