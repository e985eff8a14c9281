import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { useFormSubmit } from '@/components/form/useFormSubmit';
import { useZodForm } from '@/components/form/useZodForm';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/Toast';
import type { ProjectDetail } from '@/features/projects/types';
import { useDraft, useIsOnline } from '@/offline';

import { useProblemFlagMutation } from '../hooks/useProblemFlagMutation';
import { MAX_NOTE_LENGTH } from '../utils/updateSchema';

const noteSchema = z.string().trim().max(MAX_NOTE_LENGTH);

export type ProblemAction = 'flag' | 'clear';

const actions = {
  flag: {
    schema: z.object({ problem_note: noteSchema.min(1) }),
    noteLabel: 'problem.flagNote',
    hint: 'problem.flagHint',
    submitLabel: 'problem.confirmFlag',
    toast: 'problem.flagged',
  },
  clear: {
    schema: z.object({ problem_note: noteSchema }),
    noteLabel: 'problem.clearNote',
    hint: 'problem.staffOnly',
    submitLabel: 'problem.confirmClear',
    toast: 'problem.cleared',
  },
} as const;

type ProblemFlagSheetProps = { project: ProjectDetail; action: ProblemAction; onClose: () => void };

export function ProblemFlagSheet({ project, action, onClose }: ProblemFlagSheetProps) {
  const { t } = useTranslation('progress');
  const isOnline = useIsOnline();
  const { schema, noteLabel, hint, submitLabel, toast } = actions[action];
  const form = useZodForm(schema, { problem_note: '' });
  const draft = useDraft(`problem:${action}:${project.id}`, form);
  const { mutateAsync: setProblemFlag } = useProblemFlagMutation(project);
  const { submit, isSubmitting, errorMessage } = useFormSubmit(form, async ({ problem_note }) => {
    await setProblemFlag({ isFlagged: action === 'flag', note: problem_note });
    await draft.clear();
    showToast(t(toast));
    onClose();
  });

  return (
    <Sheet isVisible title={t(`problem.${action}`)} onClose={onClose}>
      <TextField
        control={form.control}
        name="problem_note"
        label={t(noteLabel)}
        hint={t(hint)}
        isOptional={action === 'clear'}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      {!isOnline && <Notice icon="cloud-offline-outline" message={t('problem.needsConnection')} />}
      {errorMessage ? <Notice color="danger" message={errorMessage} /> : null}
      <Button
        label={t(submitLabel)}
        isLoading={isSubmitting}
        disabled={!isOnline}
        onPress={submit}
      />
    </Sheet>
  );
}
