import { DRAFT_KEY_PREFIX } from './drafts/draftStore';
import { ITEM_KEY_PREFIX } from './outbox/repository';
import { fileStore } from './storage/fileStore';
import { recordStore } from './storage/recordStore';

/** A younger file may belong to a form that is open, here or in another tab, and not yet saved. */
const GRACE_PERIOD_MS = 24 * 60 * 60_000;

/** Deletes the picked files that no outbox item and no draft refers to. */
export async function removeOrphanedFiles(now: number): Promise<void> {
  // Drafts come first, because a file moves from a draft to an item and never back.
  const rows: (string | undefined)[] = [];
  for (const prefix of [DRAFT_KEY_PREFIX, ITEM_KEY_PREFIX]) {
    const keys = await recordStore.listKeys(prefix);
    rows.push(...(await Promise.all(keys.map((key) => recordStore.get(key)))));
  }
  // A search of the raw text also protects the files of rows in an unknown format.
  const storedText = rows.join();
  for (const { id, importedAt } of await fileStore.list()) {
    if (now - importedAt > GRACE_PERIOD_MS && !storedText.includes(id)) await fileStore.remove(id);
  }
}
