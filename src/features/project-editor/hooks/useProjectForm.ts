import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useZodForm } from '@/components/form/useZodForm';
import { showToast } from '@/components/Toast';
import type { ProjectDetail } from '@/features/projects/types';
import { useStackNavigation } from '@/navigation/hooks';

import { EMPTY_FORM_VALUES, toFormValues, type ProjectFormValues } from '../utils/formValues';
import type { ConcurrentEdits } from '../utils/mergeEdits';
import { createProjectSchema, type ValidProjectValues } from '../utils/projectSchema';
import { getChangedFields, toCreateBody, toUpdateBody } from '../utils/requestBodies';
import { useCreateProjectMutation, useUpdateProjectMutation } from './useProjectMutations';

export type ProjectFormControl = Control<ProjectFormValues, unknown, ValidProjectValues>;

type Conflict = { latestProject: ProjectDetail; edits: ConcurrentEdits };

export function useProjectForm(initialProject: ProjectDetail | undefined) {
  const { t } = useTranslation('projectEditor');
  const navigation = useStackNavigation();
  const createMutation = useCreateProjectMutation();
  const updateMutation = useUpdateProjectMutation();
  // One ID for every attempt, so that a retry after a timeout creates no second project.
  const [newProjectId] = useState(() => randomUUID());
  // The version that the edit is based on. A background refetch must not replace it.
  const [baseProject, setBaseProject] = useState(initialProject);
  const [conflict, setConflict] = useState<Conflict | null>(null);
  const form = useZodForm<ProjectFormValues, ValidProjectValues>(
    createProjectSchema(baseProject),
    baseProject ? toFormValues(baseProject) : EMPTY_FORM_VALUES,
  );

  // By itself the form revalidates only the edited field, which leaves errors across fields stale.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ submitCount }) => {
          if (submitCount) void form.trigger();
        },
      }),
    [form],
  );

  function rebaseForm(project: ProjectDetail, values: ProjectFormValues) {
    setBaseProject(project);
    form.reset(toFormValues(project));
    form.reset(values, { keepDefaultValues: true });
  }

  function closeEditor(projectId: string) {
    showToast(t('saved'));
    if (initialProject) navigation.goBack();
    else navigation.replace('ProjectDetail', { projectId });
  }

  async function saveNewProject(values: ValidProjectValues) {
    const project = await createMutation.mutateAsync(toCreateBody(values, newProjectId));
    if (Object.keys(getChangedFields(values, project)).length === 0) return closeEditor(project.id);

    // An attempt that seemed to fail had succeeded, and the form was edited since.
    rebaseForm(project, form.getValues());
    showToast(t('alreadyCreated'), 'info');
  }

  async function saveChanges(values: ValidProjectValues, project: ProjectDetail) {
    const body = toUpdateBody(values, project);
    const result = await updateMutation.mutateAsync({ projectId: project.id, body });
    // A 409 also follows a save whose response was lost; then nothing is left to change.
    const isApplied = Object.keys(getChangedFields(values, result.project)).length === 0;
    if (result.isSaved || isApplied) return closeEditor(project.id);

    setConflict({
      latestProject: result.project,
      edits: {
        base: toFormValues(project),
        mine: form.getValues(),
        theirs: toFormValues(result.project),
      },
    });
  }

  function resolveConflict(mergedValues: ProjectFormValues) {
    if (conflict) rebaseForm(conflict.latestProject, mergedValues);
    setConflict(null);
    showToast(t('conflict.combined'), 'info');
  }

  return {
    form,
    baseProject,
    save: (values: ValidProjectValues) =>
      baseProject ? saveChanges(values, baseProject) : saveNewProject(values),
    conflictingEdits: conflict?.edits,
    resolveConflict,
    dismissConflict: () => setConflict(null),
  };
}
