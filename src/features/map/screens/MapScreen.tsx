import { useCallback, useDeferredValue, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { TabScreen } from '@/components/Screen';
import { showToast } from '@/components/Toast';
import { StatusChips, StatusChipsSkeleton } from '@/features/project-list/components/StatusChips';
import { useProjectResults } from '@/features/project-list/hooks/useProjectResults';
import type { ProjectSummary } from '@/features/project-list/services/projectListService';
import { useOpenTab } from '@/navigation/hooks';
import type { ProjectStatus } from '@/theme/statusStyles';
import { useIsDesktop } from '@/theme/useIsDesktop';

import { ClusterMap } from '../components/ClusterMap';
import { LocateButton } from '../components/LocateButton';
import { MapOverlay } from '../components/MapOverlay';
import { MapSidebar } from '../components/MapSidebar';
import { PinSheet } from '../components/PinSheet';
import { SelectedProjects } from '../components/SelectedProjects';
import { usePanToPin } from '../hooks/usePanToPin';
import { useProjectPins } from '../hooks/useProjectPins';
import { useUserLocation } from '../hooks/useUserLocation';
import type { MapHandle } from '../types';
import { getBoundsAround, STREET_SPAN_DEGREES, VILLAGE_SPAN_DEGREES } from '../utils/geometry';

export function MapScreen() {
  const { t } = useTranslation('map');
  const isDesktop = useIsDesktop();
  const openTab = useOpenTab();
  const location = useUserLocation();
  const mapRef = useRef<MapHandle>(null);
  const [status, setStatus] = useState<ProjectStatus>();
  const [sidebarSearchText, setSearchText] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [sheetHeight, setSheetHeight] = useState(0);

  // Only the sidebar has a search field, so a narrowed window must not keep filtering by it.
  const searchText = isDesktop ? sidebarSearchText : '';
  const { query, projects, statusCounts } = useProjectResults({ status, searchText });
  // The chips and the list update first; clustering thousands of pins follows.
  const pins = useProjectPins(useDeferredValue(projects));
  const selectedProjects = useMemo(() => {
    const ids = new Set(selectedIds);
    return projects.filter(({ id }) => ids.has(id));
  }, [projects, selectedIds]);
  const selectedProjectId = selectedProjects[0]?.id;
  const bottomInset = selectedProjectId ? sheetHeight : 0;
  // On a phone the card would cover a pin in the lower half.
  usePanToPin(mapRef, isDesktop ? undefined : selectedProjects[0], bottomInset);

  const clearSelection = useCallback(() => setSelectedIds([]), []);
  const showProject = useCallback((project: ProjectSummary) => {
    setSelectedIds([project.id]);
    mapRef.current?.showBounds(getBoundsAround(project, STREET_SPAN_DEGREES));
  }, []);

  function showUserLocation() {
    location.locate(
      (coordinates) =>
        mapRef.current?.showBounds(getBoundsAround(coordinates, VILLAGE_SPAN_DEGREES)),
      () => showToast(t('locationUnavailable'), 'error'),
    );
  }

  function clearFilters() {
    setStatus(undefined);
    setSearchText('');
  }

  return (
    <TabScreen width="full">
      <View className="flex-1 flex-row">
        {isDesktop && (
          <MapSidebar
            query={query}
            projects={projects}
            selectedProjectId={selectedProjectId}
            searchText={searchText}
            scrollResetKey={`${status} ${searchText}`}
            onChangeSearchText={setSearchText}
            onPressProject={showProject}
          />
        )}
        <View className="flex-1 overflow-hidden">
          <ClusterMap
            ref={mapRef}
            label={t('mapLabel')}
            pins={pins}
            selectedPinId={selectedProjectId}
            userLocation={location.coordinates}
            bottomInset={bottomInset}
            onSelectPins={setSelectedIds}
            onPress={clearSelection}
          />
          <View className="absolute inset-x-0 top-2">
            {query.isLoading && <StatusChipsSkeleton />}
            {Boolean(query.data?.length) && (
              <StatusChips counts={statusCounts} status={status} onChange={setStatus} />
            )}
          </View>
          <View className="absolute right-4 gap-2" style={{ bottom: bottomInset + 24 }}>
            {!isDesktop && projects.length > 0 && !selectedProjectId && (
              <IconButton
                variant="round"
                icon="list"
                label={t('showAsList')}
                onPress={() => openTab('Projects', { status })}
              />
            )}
            {!location.isDenied && (
              <LocateButton isLocating={location.isLocating} onPress={showUserLocation} />
            )}
          </View>
          <MapOverlay query={query} matchCount={projects.length} onClearFilters={clearFilters} />
          {selectedProjectId && (
            <PinSheet
              label={t('selection')}
              onClose={clearSelection}
              onChangeHeight={setSheetHeight}
            >
              <SelectedProjects key={selectedProjectId} projects={selectedProjects} />
            </PinSheet>
          )}
        </View>
      </View>
    </TabScreen>
  );
}
