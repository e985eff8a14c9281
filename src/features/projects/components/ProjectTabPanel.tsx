import type { ComponentProps } from 'react';
import { ScrollView } from 'react-native';

import { CamerasTab } from '@/features/cameras/components/CamerasTab';
import { CommentsTab } from '@/features/comments/components/CommentsTab';
import { MediaTab } from '@/features/media/components/MediaTab';

import type { ProjectTab } from '../screens';
import type { ProjectDetail } from '../types';
import { FinanceTab } from './FinanceTab';
import { OverviewTab } from './overview/OverviewTab';
import { ProgressTab } from './progress/ProgressTab';

type ProjectTabPanelProps = Pick<ComponentProps<typeof ScrollView>, 'refreshControl'> & {
  project: ProjectDetail;
  tab: ProjectTab;
  onChangeTab: (tab: ProjectTab) => void;
};

export function ProjectTabPanel({
  project,
  tab,
  onChangeTab,
  refreshControl,
}: ProjectTabPanelProps) {
  if (tab === 'media') return <MediaTab project={project} />;
  if (tab === 'cctv') return <CamerasTab project={project} />;
  if (tab === 'comments') return <CommentsTab projectId={project.id} />;

  return (
    <ScrollView
      // Each tab starts at its top.
      key={tab}
      // Lets a keyboard scroll a tab that holds no control.
      tabIndex={0}
      refreshControl={refreshControl}
      contentContainerClassName="gap-3 p-4"
    >
      {tab === 'overview' && (
        <OverviewTab project={project} onOpenMedia={() => onChangeTab('media')} />
      )}
      {tab === 'finance' && <FinanceTab project={project} />}
      {tab === 'progress' && <ProgressTab project={project} />}
    </ScrollView>
  );
}
