import { useEffect, useState } from 'react';

import { applyServerErrors } from '@/components/form/applyServerErrors';
import { useZodForm } from '@/components/form/useZodForm';
import type { ProjectDetail } from '@/features/projects/types';
import { useRegionQuery } from '@/features/region/hooks/useRegionQuery';
import { useToday } from '@/features/region/hooks/useToday';
import {
  editUpdate,
  enqueueUpdate,
  getAttachedMedia,
  toApiError,
  useDraft,
  usePendingMedia,
  usePendingUpdates,
  type UpdateItem,
} from '@/offline';

import { createUpdateSchema, type UpdateFormOutput } from '../utils/updateSchema';

/** The form of a new update, kept as a draft, or of the unsent `editedItem`. */
export function useProgressForm(project: ProjectDetail, editedItem: UpdateItem | undefined) {
  const regionToday = useToday();
  // Before the region has loaded, useToday has only the device's date.
  const today = useRegionQuery().data ? regionToday : project.today;
  const pendingMedia = usePendingMedia(project.id);
  const earlierPendingUpdates = usePendingUpdates(project.id).filter(
    ({ sequence }) => !editedItem || sequence < editedItem.sequence,
  );
  const history = [
    ...[...project.updates].reverse(),
    ...earlierPendingUpdates.map(({ values }) => values),
  ];

  const emptyValues = { actual_pct: null, note: '', date: today, attachments: [] };
  const form = useZodForm(
    createUpdateSchema(history, today),
    editedItem
      ? {
          ...editedItem.values,
          attachments: getAttachedMedia(pendingMedia, editedItem.id).map((item) => item.attachment),
        }
      : emptyValues,
  );
  const draft = useDraft(`update:${project.id}`, form, { enabled: !editedItem });

  // Taken once, so that a corrected field does not get its old error back.
  const [refusal] = useState(editedItem?.state === 'failed' ? editedItem.error : null);
  useEffect(() => {
    if (refusal) applyServerErrors(form, toApiError(refusal));
  }, [form, refusal]);

  async function saveUpdate({ attachments, ...values }: UpdateFormOutput): Promise<void> {
    if (editedItem) return editUpdate(editedItem.id, values, attachments);
    await draft.commit((draftKey) => enqueueUpdate(project, values, attachments, draftKey));
  }

  async function discardDraft(): Promise<void> {
    form.reset(emptyValues);
    await draft.clear();
  }

  return { form, history, today, draft, saveUpdate, discardDraft };
}
