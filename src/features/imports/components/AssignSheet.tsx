import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { SupervisorChecklist } from '@/features/projects/components/SupervisorChecklist';
import { useStaffQuery } from '@/features/staff/hooks/useStaffQuery';

import { getImportErrorMessage } from '../getImportErrorMessage';
import { useAssignProjectsMutation } from '../hooks/useImportMutations';

type AssignSheetProps = {
  isVisible: boolean;
  projectIds: string[];
  onClose: () => void;
  onAssigned: (supervisorNames: string[]) => void;
};

export function AssignSheet({ isVisible, projectIds, onClose, onAssigned }: AssignSheetProps) {
  const { t } = useTranslation('imports');
  const { data: staff = [] } = useStaffQuery();
  const { mutate, isPending, error } = useAssignProjectsMutation();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  function finishAssignment() {
    const assigned = staff.filter(({ id }) => selectedIds.includes(id));
    onAssigned(assigned.map((supervisor) => supervisor.display_name));
    setSelectedIds([]);
    onClose();
  }

  function assignSupervisors() {
    const body = { project_ids: projectIds, supervisor_ids: selectedIds };
    mutate(body, { onSuccess: finishAssignment });
  }

  return (
    <Sheet isVisible={isVisible} title={t('assign.label')} onClose={onClose}>
      <SupervisorChecklist selectedIds={selectedIds} onChange={setSelectedIds} onClose={onClose} />
      {error && <Notice color="danger" message={getImportErrorMessage(error)} />}
      <Button
        label={t('assign.submit', { count: projectIds.length })}
        disabled={selectedIds.length === 0}
        isLoading={isPending}
        onPress={assignSupervisors}
      />
    </Sheet>
  );
}
