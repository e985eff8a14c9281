import { z } from 'zod/v3';

import { withLock } from '../storage/coordination';
import { parseStoredJson } from '../storage/parseStoredJson';
import { recordStore } from '../storage/recordStore';

/** Raise this when the values of a form change shape: drafts of another version are ignored. */
const DRAFT_FORMAT_VERSION = 1;
export const DRAFT_KEY_PREFIX = 'draft:';

const draftSchema = z.object({
  version: z.literal(DRAFT_FORMAT_VERSION),
  values: z.record(z.string(), z.unknown()),
});

export function buildDraftKey(ownerId: string, formKey: string): string {
  return `${DRAFT_KEY_PREFIX}${ownerId}:${formKey}`;
}

export function readDraft(key: string): Promise<Record<string, unknown> | undefined> {
  return withLock(
    key,
    async () => parseStoredJson(draftSchema, await recordStore.get(key))?.values,
  );
}

export function writeDraft(key: string, values: object): Promise<void> {
  const row = JSON.stringify({ version: DRAFT_FORMAT_VERSION, values });
  return withLock(key, () => recordStore.setMany([[key, row]]));
}

export function removeDraft(key: string): Promise<void> {
  return withLock(key, () => recordStore.remove(key));
}

/** Runs `enqueue` after the pending writes of the draft, none of which may follow it. */
export function commitDraft(
  key: string,
  enqueue: (draftKey: string) => Promise<unknown>,
): Promise<unknown> {
  return withLock(key, () => enqueue(key));
}

export async function removeOwnerDrafts(ownerId: string): Promise<void> {
  const keys = await recordStore.listKeys(buildDraftKey(ownerId, ''));
  await Promise.all(keys.map(removeDraft));
}
