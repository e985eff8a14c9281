import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { hasStatus } from '@/api/ApiError';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { useFormSubmit } from '@/components/form/useFormSubmit';
import { useZodForm } from '@/components/form/useZodForm';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/Toast';
import { formatDate } from '@/utils/dates';

import { useConfirmImportMutation } from '../hooks/useImportMutations';
import type { RowGroups } from '../rowFilters';
import type { ImportPreview, ImportResult, PickedFile } from '../types';
import { RowCounts } from './RowCounts';

const MAX_REASON_LENGTH = 500;

type ConfirmSheetProps = {
  isVisible: boolean;
  file: PickedFile;
  preview: ImportPreview;
  groups: RowGroups;
  onClose: () => void;
  /** The projects changed after the preview, and nothing was written. */
  onOutdated: () => void;
  onImported: (result: ImportResult) => void;
};

export function ConfirmSheet({
  isVisible,
  file,
  preview,
  groups,
  onClose,
  onOutdated,
  onImported,
}: ConfirmSheetProps) {
  const { t } = useTranslation('imports');
  const { mutateAsync } = useConfirmImportMutation(file, preview);
  const reasonSchema = z.string().trim().max(MAX_REASON_LENGTH);
  const form = useZodForm(
    z.object({ change_reason: preview.needs_change_reason ? reasonSchema.min(1) : reasonSchema }),
    { change_reason: '' },
  );

  const { submit, isSubmitting, errorMessage } = useFormSubmit(form, async (values) => {
    try {
      onImported(await mutateAsync(values.change_reason));
    } catch (error) {
      if (!hasStatus(error, 409)) throw error;
      showErrorToast(error);
      onClose();
      onOutdated();
    }
  });

  const { as_of_date: asOfDate } = preview.options;
  const statements = [
    asOfDate && t('confirm.asOf', { date: formatDate(asOfDate) }),
    groups.create.length > 0 && t('confirm.unpublished'),
    groups.refuse.length > 0 && t('confirm.refused'),
  ];
  return (
    <Sheet isVisible={isVisible} title={t('confirm.title')} onClose={onClose}>
      <RowCounts
        create={groups.create.length}
        update={groups.update.length}
        unchanged={groups.unchanged.length}
        refuse={groups.refuse.length}
      />
      <Text color="muted">{statements.filter(Boolean).join(' ')}</Text>
      {preview.needs_change_reason && (
        <TextField
          control={form.control}
          name="change_reason"
          label={t('confirm.reason')}
          hint={t('confirm.reasonHint')}
          maxLength={MAX_REASON_LENGTH}
          multiline
        />
      )}
      {errorMessage ? <Notice color="danger" message={errorMessage} /> : null}
      <Button
        label={isSubmitting ? t('confirm.importing') : t('confirm.submit')}
        isLoading={isSubmitting}
        onPress={submit}
      />
    </Sheet>
  );
}
