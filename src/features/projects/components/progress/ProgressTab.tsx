import { PendingUpdates } from '@/features/progress/components/PendingUpdates';

import type { ProjectDetail } from '../../types';
import { LagCard } from './LagCard';
import { ProgressChartCard } from './ProgressChartCard';
import { UpdateHistory } from './UpdateHistory';

export function ProgressTab({ project }: { project: ProjectDetail }) {
  return (
    <>
      <PendingUpdates project={project} />
      <ProgressChartCard project={project} />
      <LagCard project={project} />
      <UpdateHistory updates={project.updates} today={project.today} />
    </>
  );
}
