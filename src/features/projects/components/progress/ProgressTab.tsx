import type { ProjectDetail } from '../../types';
import { LagCard } from './LagCard';
import { ProgressChartCard } from './ProgressChartCard';
import { UpdateHistory } from './UpdateHistory';

export function ProgressTab({ project }: { project: ProjectDetail }) {
  return (
    <>
      <ProgressChartCard project={project} />
      <LagCard project={project} />
      <UpdateHistory updates={project.updates} today={project.today} />
    </>
  );
}
