import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/form/FormScreen';
import { PercentField } from '@/components/form/PercentField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import type { ProjectDetail } from '@/features/projects/types';
import { useIsOnline } from '@/offline';

import { useProjectForm } from '../hooks/useProjectForm';
import { MAX_LENGTHS } from '../utils/limits';
import { ChangeReasonField } from './ChangeReasonField';
import { ConflictSheet } from './ConflictSheet';
import { ContractSection } from './ContractSection';
import { DeleteProjectButton } from './DeleteProjectButton';
import { FormSection } from './FormSection';
import { ScheduleSection } from './ScheduleSection';
import { SupervisorsField } from './SupervisorsField';
import { WorkSection } from './WorkSection';

/** Edits `initialProject`, or creates a project when it is absent. */
export function ProjectForm({ initialProject }: { initialProject?: ProjectDetail }) {
  const { t } = useTranslation(['projectEditor', 'projects']);
  const isOnline = useIsOnline();
  const [isDeleteDialogVisible, setIsDeleteDialogVisible] = useState(false);
  const { form, baseProject, save, conflictingEdits, resolveConflict, dismissConflict } =
    useProjectForm(initialProject);
  const { control } = form;

  return (
    <FormScreen
      title={t(baseProject ? 'editTitle' : 'newTitle')}
      form={form}
      submitLabel={t('save')}
      onSubmit={save}
      shouldConfirmDiscard={!isDeleteDialogVisible}
    >
      {!isOnline && <Notice color="warning" icon="cloud-offline" message={t('offline')} />}
      <WorkSection control={control} />
      <ContractSection control={control} />
      {baseProject && (
        <ChangeReasonField control={control} project={baseProject} section="contract" />
      )}
      <ScheduleSection control={control} setValue={form.setValue} />
      {baseProject && (
        <ChangeReasonField control={control} project={baseProject} section="schedule" />
      )}
      <FormSection title={t('sections.progress')}>
        {!baseProject && (
          <PercentField
            control={control}
            name="actual_pct"
            label={t('actualPct')}
            hint={t('actualPctHint')}
            isOptional
          />
        )}
        <TextField
          control={control}
          name="physical_note"
          label={t('projects:fields.physical_note')}
          maxLength={MAX_LENGTHS.note}
          isOptional
          multiline
        />
      </FormSection>
      <FormSection title={t('sections.publication')}>
        <SupervisorsField control={control} savedSupervisors={baseProject?.supervisors ?? []} />
        <SwitchField
          control={control}
          name="published"
          label={t('publish')}
          hint={t('publishHint')}
        />
      </FormSection>
      {baseProject && (
        <DeleteProjectButton
          project={baseProject}
          isDialogVisible={isDeleteDialogVisible}
          onChangeDialogVisible={setIsDeleteDialogVisible}
        />
      )}
      {conflictingEdits && (
        <ConflictSheet
          edits={conflictingEdits}
          onResolve={resolveConflict}
          onClose={dismissConflict}
        />
      )}
    </FormScreen>
  );
}
