import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { useFormSubmit } from '@/components/form/useFormSubmit';
import { createIssue, useZodForm } from '@/components/form/useZodForm';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/Toast';

import { useChangeStatus } from '../../hooks/useReportMutations';
import type { ReportDetail, ReportStatus } from '../../types';
import { StatusField } from './StatusField';

const MAX_NOTE_LENGTH = 1000;

const statusSchema = z
  .object({ status: z.custom<ReportStatus>(), staff_note: z.string().trim().max(MAX_NOTE_LENGTH) })
  .refine(
    ({ status, staff_note }) => status !== 'rejected' || staff_note !== '',
    createIssue('rejection_needs_note', { path: ['staff_note'] }),
  );

/** Opens the status form. The form lives here, so that closing its sheet keeps a typed note. */
export function ChangeStatusButton({ report }: { report: ReportDetail }) {
  const { t } = useTranslation(['reports', 'common']);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { mutateAsync: changeStatus } = useChangeStatus(report.id);
  const form = useZodForm(statusSchema, { status: report.status, staff_note: '' });
  const { errors, isDirty } = useFormState({ control: form.control });
  const groupSize = report.linked_reports.length + 1;

  const { submit, isSubmitting } = useFormSubmit(form, async (update) => {
    await changeStatus(update);
    setIsSheetVisible(false);
    form.reset({ status: update.status, staff_note: '' });
    showToast(t('statusForm.saved'));
  });

  function openSheet() {
    if (!isDirty) form.reset({ status: report.status, staff_note: '' });
    setIsSheetVisible(true);
  }

  return (
    <>
      <Button label={t('statusForm.title')} onPress={openSheet} />
      <Sheet
        isVisible={isSheetVisible}
        title={t('statusForm.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <StatusField control={form.control} currentStatus={report.status} />
        <TextField
          control={form.control}
          name="staff_note"
          label={t('statusForm.note')}
          hint={groupSize > 1 ? t('statusForm.groupHint', { groupSize }) : t('statusForm.noteHint')}
          maxLength={MAX_NOTE_LENGTH}
          multiline
        />
        {errors.root?.message ? <Notice color="danger" message={errors.root.message} /> : null}
        <Button
          label={t('common:actions.save')}
          disabled={!isDirty}
          isLoading={isSubmitting}
          onPress={submit}
        />
      </Sheet>
    </>
  );
}
