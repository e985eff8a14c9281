import { ProblemFlagCard } from '@/features/progress/components/ProblemFlagCard';
import { useSession } from '@/session/useSession';

import type { ProjectDetail } from '../../types';
import { Columns } from '../Columns';
import { ChangeHistory } from '../history/ChangeHistory';
import { DetailsCard } from './DetailsCard';
import { LocationCard } from './LocationCard';
import { StatusCard } from './StatusCard';
import { SupervisorsCard } from './SupervisorsCard';
import { UnpublishedNotice } from './UnpublishedNotice';

type OverviewTabProps = { project: ProjectDetail; onOpenMedia: () => void };

export function OverviewTab({ project, onOpenMedia }: OverviewTabProps) {
  const { isStaff, isAdmin } = useSession();
  return (
    <Columns
      left={
        <>
          {isAdmin && <UnpublishedNotice project={project} />}
          <StatusCard project={project} onOpenMedia={onOpenMedia} />
          <ProblemFlagCard project={project} />
          <DetailsCard project={project} />
        </>
      }
      right={
        <>
          <LocationCard project={project} />
          {isStaff && <SupervisorsCard project={project} />}
          <ChangeHistory project={project} />
        </>
      }
    />
  );
}
