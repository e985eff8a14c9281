import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { hasStatus } from '@/api/ApiError';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { NotFoundState } from '@/components/ScreenStates';
import { Tabs } from '@/components/Tabs';
import { useRefreshControl } from '@/components/useRefreshControl';
import { FollowButton } from '@/features/follows/components/FollowButton';
import { ShareButton } from '@/features/follows/components/ShareButton';
import { useScreenParams, useSetScreenParams } from '@/navigation/hooks';
import { useSession } from '@/session/useSession';
import { useIsDesktop } from '@/theme/useIsDesktop';

import { ProjectDetailSkeleton } from '../components/ProjectDetailSkeleton';
import { ProjectHeading } from '../components/ProjectHeading';
import { ProjectTabPanel } from '../components/ProjectTabPanel';
import { useCanRecordProgress } from '../hooks/useCanRecordProgress';
import { useProjectQuery } from '../hooks/useProjectQuery';
import { PROJECT_TABS, type ProjectTab } from '../screens';

/** The other tabs have a main action of their own. */
const RECORD_BUTTON_TABS: ProjectTab[] = ['overview', 'finance', 'progress'];

export function ProjectDetailScreen() {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const { projectId, tab = 'overview' } = useScreenParams<'ProjectDetail'>();
  const setParams = useSetScreenParams<'ProjectDetail'>();
  const { isAdmin } = useSession();
  const isDesktop = useIsDesktop();
  const query = useProjectQuery(projectId);
  const refreshControl = useRefreshControl(query);
  const canRecordProgress = useCanRecordProgress(query.data);

  // A link that was cut short holds a malformed ID, which the server answers with 422.
  if (hasStatus(query.error, 404) || hasStatus(query.error, 422)) {
    return (
      <Screen title={t('title')}>
        <NotFoundState title={t('notFound')} />
      </Screen>
    );
  }

  const changeTab = (newTab: ProjectTab) => setParams({ tab: newTab });
  const recordButton = canRecordProgress && (
    <Button
      icon="add-circle"
      label={t('recordProgress')}
      onPress={() => navigation.navigate('ProgressUpdate', { projectId })}
    />
  );
  const actions = query.data && (
    <>
      {isAdmin && (
        <IconButton
          icon="create-outline"
          label={t('edit')}
          onPress={() => navigation.navigate('ProjectEditor', { projectId })}
        />
      )}
      <FollowButton project={query.data} />
      <ShareButton project={query.data} />
    </>
  );

  return (
    <Screen
      title={t('title')}
      actions={actions}
      footer={!isDesktop && RECORD_BUTTON_TABS.includes(tab) && recordButton}
    >
      <QueryState query={query} skeleton={<ProjectDetailSkeleton />}>
        {(project) => (
          <>
            <ProjectHeading project={project} action={isDesktop && recordButton} />
            <Tabs
              options={PROJECT_TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
              value={tab}
              onChange={changeTab}
            />
            <ProjectTabPanel
              project={project}
              tab={tab}
              onChangeTab={changeTab}
              refreshControl={refreshControl}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
