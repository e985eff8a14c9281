import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/form/TextField';
import type { ProjectDetail } from '@/features/projects/types';

import type { ProjectFormControl } from '../hooks/useProjectForm';
import { isReasonRequired, REASON_FIELDS } from '../utils/formValues';
import { MAX_LENGTHS } from '../utils/limits';

type ChangeReasonFieldProps = {
  control: ProjectFormControl;
  project: ProjectDetail;
  /** The section that this instance follows. */
  section: 'contract' | 'schedule';
};

/**
 * Appears once the edit will enter the public history, under the last section that changed.
 * A disbursement's reason is optional.
 */
export function ChangeReasonField({ control, project, section }: ChangeReasonFieldProps) {
  const { t } = useTranslation('projectEditor');
  const [start_date, end_date, schedule, budget_ceiling, contract_value, disbursed] = useWatch({
    control,
    name: [...REASON_FIELDS, 'disbursed'],
  });
  const isRequired = isReasonRequired(
    { start_date, end_date, schedule, budget_ceiling, contract_value },
    project,
  );
  const isDisbursement = project.ever_published && (disbursed ?? 0) !== project.disbursed;
  const isScheduleChanged = isReasonRequired(
    { ...project, start_date, end_date, schedule },
    project,
  );
  if (!isRequired && !isDisbursement) return null;
  if (section !== (isScheduleChanged ? 'schedule' : 'contract')) return null;

  return (
    <TextField
      control={control}
      name="change_reason"
      label={t('reason')}
      hint={t('reasonHint')}
      maxLength={MAX_LENGTHS.reason}
      isOptional={!isRequired}
      multiline
    />
  );
}
