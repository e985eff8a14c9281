import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { PercentField } from '@/components/form/PercentField';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { showToast } from '@/components/Toast';
import { MediaPicker } from '@/features/media/components/MediaPicker';
import type { ProjectDetail } from '@/features/projects/types';
import { useStackNavigation } from '@/navigation/hooks';
import { useIsOnline, type UpdateItem } from '@/offline';
import { formatPercent } from '@/utils/numbers';

import { useProgressForm } from '../hooks/useProgressForm';
import {
  countNoteCharacters,
  findPreviousPct,
  MAX_NOTE_LENGTH,
  MIN_DECREASE_NOTE_LENGTH,
  type UpdateFormOutput,
} from '../utils/updateSchema';
import { ProgressComparison } from './ProgressComparison';
import { RestoredDraftNotice } from './RestoredDraftNotice';

const QUICK_INCREMENTS = [1, 2, 5, 10];

type ProgressFormProps = { project: ProjectDetail; editedItem?: UpdateItem };

export function ProgressForm({ project, editedItem }: ProgressFormProps) {
  const { t } = useTranslation('progress');
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const { form, history, today, draft, saveUpdate, discardDraft } = useProgressForm(
    project,
    editedItem,
  );
  const { control } = form;
  const [actualPct, note, date] = useWatch({ control, name: ['actual_pct', 'note', 'date'] });
  const { field: attachments } = useController({ control, name: 'attachments' });

  const previousPct = findPreviousPct(history, date || today);
  const enteredPct = actualPct !== null && actualPct <= 100 ? actualPct : undefined;
  const isDecrease = enteredPct !== undefined && enteredPct < previousPct;

  function increaseActualPct(points: number) {
    const total = Number(((enteredPct ?? previousPct) + points).toFixed(2));
    form.setValue('actual_pct', Math.min(total, 100), { shouldDirty: true, shouldValidate: true });
  }

  async function saveAndClose(values: UpdateFormOutput) {
    await saveUpdate(values);
    if (!isOnline) showToast(t('savedOffline'), 'info');
    if (editedItem) navigation.goBack();
    else navigation.popTo('ProjectDetail', { projectId: project.id, tab: 'progress' });
  }

  return (
    <FormScreen
      title={t(editedItem ? 'editTitle' : 'title')}
      form={form}
      submitLabel={t(editedItem ? 'resend' : 'save')}
      onSubmit={saveAndClose}
      shouldConfirmDiscard={editedItem !== undefined}
    >
      {draft.isRestored && <RestoredDraftNotice date={date || today} onDiscard={discardDraft} />}
      <ProgressComparison {...{ project, today, previousPct, enteredPct }} />

      <View className="gap-2.5">
        <PercentField
          control={control}
          name="actual_pct"
          label={t('actualPct')}
          placeholder={t('actualPctHint')}
        />
        <View className="flex-row flex-wrap gap-2">
          {QUICK_INCREMENTS.map((points) => (
            <Button
              key={points}
              variant="secondary"
              label={`+${points}`}
              aria-label={t('increase', { points })}
              className="grow"
              onPress={() => increaseActualPct(points)}
            />
          ))}
        </View>
        {isDecrease && (
          <Notice
            color="warning"
            title={t('decreaseTitle', { previous: formatPercent(previousPct) })}
            message={t('decreaseMessage', {
              limit: MIN_DECREASE_NOTE_LENGTH,
              length: countNoteCharacters(note),
            })}
          />
        )}
      </View>

      <TextField
        control={control}
        name="note"
        label={t('note')}
        hint={t('noteHint')}
        placeholder={t('notePlaceholder')}
        isOptional={!isDecrease}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      {/* After Android kills the app behind the camera, the picker adds that photo to the draft. */}
      {draft.isLoaded && <MediaPicker value={attachments.value} onChange={attachments.onChange} />}
      <DateField control={control} name="date" label={t('date')} maximumDate={today} />
    </FormScreen>
  );
}
