import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/form/TextField';
import type { ProjectDetail } from '@/features/projects/types';

import type { ProjectFormControl } from '../hooks/useProjectForm';
import { isReasonRequired, REASON_FIELDS } from '../utils/formValues';
import { MAX_LENGTHS } from '../utils/limits';

type ChangeReasonFieldProps = { control: ProjectFormControl; project: ProjectDetail };

/** Appears once the edit will enter the public history. A disbursement's reason is optional. */
export function ChangeReasonField({ control, project }: ChangeReasonFieldProps) {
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
  if (!isRequired && !isDisbursement) return null;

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
