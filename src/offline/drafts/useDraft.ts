import { useCallback, useEffect, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { reportCrash } from '@/utils/crashReporting';

import { useOwnerId } from '../useOwnerId';
import { buildDraftKey, commitDraft, readDraft, removeDraft, writeDraft } from './draftStore';

export interface Draft {
  /** False until the stored draft, if any, is in the form. */
  isLoaded: boolean;
  isRestored: boolean;
  /** Deletes the stored draft. The next change of a field starts a new one. */
  clear: () => Promise<void>;
  /** Turns the draft into outbox items and ends it. Pass `draftKey` on to the enqueue function. */
  commit: (enqueue: (draftKey: string) => Promise<unknown>) => Promise<void>;
}

/** Saves the values of `form` for the current user on every change, and restores them on mount. */
export function useDraft<Values extends FieldValues, Output>(
  formKey: string,
  form: UseFormReturn<Values, unknown, Output>,
  { enabled = true } = {},
): Draft {
  const key = buildDraftKey(useOwnerId(), formKey);
  const [state, setState] = useState({ isLoaded: false, isRestored: false });
  const isCommittedRef = useRef(false);
  const { getValues, reset, watch } = form;

  useEffect(() => {
    if (!enabled) return;
    let isCurrent = true;
    let subscription: { unsubscribe: () => void } | undefined;

    async function restoreAndWatch(): Promise<void> {
      const values = await readDraft(key).catch(() => undefined);
      if (!isCurrent) return;
      if (values) reset({ ...getValues(), ...values }, { keepDefaultValues: true });
      setState({ isLoaded: true, isRestored: values !== undefined });
      subscription = watch((changedValues, { name }) => {
        // A reset has no `name`, and must not bring back a draft that was just cleared.
        if (name && !isCommittedRef.current) writeDraft(key, changedValues).catch(reportCrash);
      });
    }

    void restoreAndWatch();
    return () => {
      isCurrent = false;
      subscription?.unsubscribe();
    };
  }, [enabled, key, getValues, reset, watch]);

  const clear = useCallback(async () => {
    if (!enabled) return;
    // The values are already in the outbox, so a failure here must not look like a failed save.
    await removeDraft(key).catch(reportCrash);
    setState({ isLoaded: true, isRestored: false });
  }, [enabled, key]);

  async function commit(enqueue: (draftKey: string) => Promise<unknown>): Promise<void> {
    // A keyboard can apply its autocorrection as the form closes, which would start a new draft.
    isCommittedRef.current = true;
    try {
      await commitDraft(key, enqueue);
    } catch (error) {
      isCommittedRef.current = false;
      throw error;
    }
    await clear();
  }

  return { isLoaded: state.isLoaded || !enabled, isRestored: state.isRestored, clear, commit };
}
