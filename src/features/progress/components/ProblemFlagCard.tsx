import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useCanRecordProgress } from '@/features/projects/hooks/useCanRecordProgress';
import type { ProjectDetail } from '@/features/projects/types';

import { ProblemFlagSheet, type ProblemAction } from './ProblemFlagSheet';

/** Shows a flagged problem to everyone, and lets the project's staff flag or clear one. */
export function ProblemFlagCard({ project }: { project: ProjectDetail }) {
  const { t } = useTranslation('progress');
  const canChangeFlag = useCanRecordProgress(project);
  const [action, setAction] = useState<ProblemAction | null>(null);

  return (
    <>
      {project.problem_flag && (
        <Notice
          color="warning"
          icon="flag"
          title={t('problem.flaggedTitle')}
          message={project.problem_note || t('problem.publicMessage')}
        >
          {canChangeFlag && (
            <Button
              variant="text"
              label={t('problem.clear')}
              className="-mb-2 -ml-1"
              onPress={() => setAction('clear')}
            />
          )}
        </Notice>
      )}
      {!project.problem_flag && canChangeFlag && (
        <Button
          variant="secondary"
          icon="flag-outline"
          label={t('problem.flag')}
          onPress={() => setAction('flag')}
        />
      )}
      {action && (
        <ProblemFlagSheet project={project} action={action} onClose={() => setAction(null)} />
      )}
    </>
  );
}
