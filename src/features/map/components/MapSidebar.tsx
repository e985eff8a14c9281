import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SearchBar } from '@/components/SearchBar';
import { CardListSkeleton, SkeletonGroup } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { ProjectList } from '@/features/project-list/components/ProjectList';
import type { ProjectSummary } from '@/features/project-list/services/projectListService';

interface MapSidebarProps {
  query: UseQueryResult<ProjectSummary[]>;
  projects: ProjectSummary[];
  selectedProjectId?: string;
  searchText: string;
  scrollResetKey: string;
  onChangeSearchText: (text: string) => void;
  onPressProject: (project: ProjectSummary) => void;
}

/** The map's pins as a list, in wide windows. */
export function MapSidebar({
  query,
  searchText,
  onChangeSearchText,
  ...listProps
}: MapSidebarProps) {
  const { t } = useTranslation('projectList');
  return (
    <View className="w-[400px] border-r border-border">
      <View className="gap-2 px-4 pb-2 pt-4">
        <SearchBar
          value={searchText}
          onChangeText={onChangeSearchText}
          placeholder={t('searchPlaceholder')}
        />
        {query.data && (
          <Text role="status" variant="caption" color="muted">
            {t('projectCount', { count: listProps.projects.length })}
          </Text>
        )}
      </View>
      {query.isLoading ? (
        <SkeletonGroup>
          <CardListSkeleton />
        </SkeletonGroup>
      ) : (
        <ProjectList {...listProps} />
      )}
    </View>
  );
}
