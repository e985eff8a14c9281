import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { SwitchRow } from '@/components/form/SwitchRow';
import { Notice } from '@/components/Notice';
import { QueryState } from '@/components/QueryState';
import { Sheet } from '@/components/Sheet';
import { CardListSkeleton } from '@/components/Skeleton';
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
  const staffQuery = useStaffQuery();
  const { mutate, isPending, error } = useAssignProjectsMutation();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const supervisors = (staffQuery.data ?? []).filter(
    ({ role, active }) => role === 'supervisor' && active,
  );

  function toggleSupervisor(id: string, isSelected: boolean) {
    setSelectedIds((ids) => (isSelected ? [...ids, id] : ids.filter((other) => other !== id)));
  }

  function finishAssignment() {
    const assigned = supervisors.filter(({ id }) => selectedIds.includes(id));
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
      <QueryState query={staffQuery} skeleton={<CardListSkeleton count={1} />}>
        {() => (
          <View className="gap-1">
            {supervisors.map(({ id, display_name }) => (
              <SwitchRow
                key={id}
                label={display_name}
                value={selectedIds.includes(id)}
                onChange={(isSelected) => toggleSupervisor(id, isSelected)}
              />
            ))}
            {supervisors.length === 0 && <Notice message={t('assign.empty')} />}
          </View>
        )}
      </QueryState>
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
