import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FloatingButton } from '@/components/FloatingButton';
import { IconButton } from '@/components/IconButton';
import { QueryState } from '@/components/QueryState';
import { TabScreen } from '@/components/Screen';
import { SearchBar } from '@/components/SearchBar';
import { useRefreshControl } from '@/components/useRefreshControl';
import { useSession } from '@/session/useSession';
import type { ProjectStatus } from '@/theme/statusStyles';
import { useIsDesktop } from '@/theme/useIsDesktop';

import { NoMatchesState, NoProjectsState } from '../components/EmptyStates';
import { FilterSheet } from '../components/FilterSheet';
import { ProjectList } from '../components/ProjectList';
import { ProjectsTitle } from '../components/ProjectsTitle';
import { ResultsHeader } from '../components/ResultsHeader';
import { StatusChips } from '../components/StatusChips';
import { useProjectFilters } from '../hooks/useProjectFilters';
import { useProjectResults } from '../hooks/useProjectResults';
import { useProjectScope } from '../hooks/useProjectScope';
import type { ProjectSummary } from '../services/projectListService';

export function ProjectsScreen() {
  const { t } = useTranslation('projectList');
  const navigation = useNavigation();
  const { isAdmin } = useSession();
  const isDesktop = useIsDesktop();
  const { filters, searchText, setSearchText, changeFilters, clearFilters } = useProjectFilters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const scope = useProjectScope();
  const isInScope = filters.scope === scope?.name ? scope?.includes : undefined;
  const { query, allProjects, projects, statusCounts } = useProjectResults({
    ...filters,
    searchText,
    isInScope,
  });
  const refreshControl = useRefreshControl(query);
  const hasProjects = allProjects.length > 0;

  const changeStatus = useCallback(
    (status?: ProjectStatus) => changeFilters({ status }),
    [changeFilters],
  );
  const openProject = useCallback(
    ({ id }: ProjectSummary) => navigation.navigate('ProjectDetail', { projectId: id }),
    [navigation],
  );

  return (
    <TabScreen>
      <ProjectsTitle year={filters.year} />
      <View className="flex-row items-center gap-2.5 px-4 pb-2">
        <SearchBar
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('searchPlaceholder')}
          className="flex-1"
        />
        <IconButton
          variant="outlined"
          icon="options-outline"
          label={t('filters.title')}
          badgeCount={[filters.category, filters.district, filters.year].filter(Boolean).length}
          onPress={() => setIsSheetVisible(true)}
        />
      </View>
      {hasProjects && (
        <StatusChips counts={statusCounts} status={filters.status} onChange={changeStatus} />
      )}
      <QueryState query={query}>
        {() => (
          <ProjectList
            projects={projects}
            numColumns={isDesktop ? 2 : 1}
            scrollResetKey={JSON.stringify([filters, searchText])}
            onPressProject={openProject}
            refreshControl={refreshControl}
            ListHeaderComponent={
              hasProjects ? (
                <ResultsHeader
                  projectCount={projects.length}
                  filters={filters}
                  scope={scope}
                  onChange={changeFilters}
                />
              ) : null
            }
            ListEmptyComponent={
              hasProjects ? <NoMatchesState onClear={clearFilters} /> : <NoProjectsState />
            }
          />
        )}
      </QueryState>
      {isAdmin && (
        <FloatingButton
          label={t('addProject')}
          onPress={() => navigation.navigate('ProjectEditor')}
        />
      )}
      <FilterSheet
        isVisible={isSheetVisible}
        projects={allProjects}
        matchCount={projects.length}
        filters={filters}
        onChange={changeFilters}
        onClose={() => setIsSheetVisible(false)}
      />
    </TabScreen>
  );
}
