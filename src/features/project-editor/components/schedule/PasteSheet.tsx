import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { useFormSubmit } from '@/components/form/useFormSubmit';
import { createIssue, useZodForm } from '@/components/form/useZodForm';
import { Sheet } from '@/components/Sheet';
import type { SchedulePoint } from '@/features/projects/types';

import { parsePastedSchedule } from '../../utils/parsePastedSchedule';

const EXAMPLE_ROWS = '31/01/2027    4,5\n28/02/2027    12\n31/03/2027    27,25';

const pasteSchema = z.object({
  rows: z.string().transform((text, context) => {
    const result = parsePastedSchedule(text);
    if ('points' in result) return result.points;
    context.addIssue(createIssue(result.error.code, { limit: result.error.limit }));
    return z.NEVER;
  }),
});

type PasteSheetProps = {
  isVisible: boolean;
  onSubmit: (points: SchedulePoint[]) => void;
  onClose: () => void;
};

export function PasteSheet({ isVisible, onSubmit, onClose }: PasteSheetProps) {
  const { t } = useTranslation('projectEditor');
  const form = useZodForm(pasteSchema, { rows: '' });
  const { submit } = useFormSubmit(form, ({ rows }) => {
    onSubmit(rows);
    onClose();
    form.reset();
  });

  return (
    <Sheet isVisible={isVisible} title={t('schedule.paste')} onClose={onClose}>
      <TextField
        control={form.control}
        name="rows"
        label={t('schedule.pasteLabel')}
        hint={t('schedule.pasteHint')}
        placeholder={EXAMPLE_ROWS}
        autoCapitalize="none"
        autoCorrect={false}
        multiline
        // A fixed height keeps the error and the button in view under hundreds of rows.
        style={{ height: 168, textAlignVertical: 'top' }}
      />
      <Button label={t('schedule.pasteConfirm')} onPress={submit} />
    </Sheet>
  );
}
