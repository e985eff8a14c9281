import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { hasStatus } from '@/api/ApiError';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { NotFoundState } from '@/components/ScreenStates';
import { Skeleton } from '@/components/Skeleton';
import { useProjectQuery } from '@/features/projects/hooks/useProjectQuery';
import { useScreenParams, useSetScreenParams, useStackNavigation } from '@/navigation/hooks';

import { filterBySource } from '../buildGridRows';
import { ProjectGallery } from '../components/ProjectGallery';

export function MediaViewerScreen() {
  const { t } = useTranslation('media');
  const { projectId, mediaId, source } = useScreenParams<'MediaViewer'>();
  const setParams = useSetScreenParams<'MediaViewer'>();
  const navigation = useStackNavigation();
  const query = useProjectQuery(projectId);
  const title = t('viewer.title');

  // The iOS back swipe would compete with the swipe to the previous picture.
  useLayoutEffect(
    () => navigation.setOptions({ title, gestureEnabled: false }),
    [navigation, title],
  );

  const project = hasStatus(query.error, 404) ? undefined : query.data;
  const items = filterBySource(project?.media ?? [], source);
  const current = items.find(({ id }) => id === mediaId);
  if (project && current) {
    return (
      <ProjectGallery
        projectName={project.name}
        items={items}
        current={current}
        onSelect={({ id }) => setParams({ mediaId: id })}
      />
    );
  }
  return (
    <Screen title={title}>
      <QueryState query={query} skeleton={<Skeleton className="m-4 aspect-[4/3]" />}>
        {() => <NotFoundState title={t('viewer.notFoundTitle')} />}
      </QueryState>
    </Screen>
  );
}
