import { removeOwnerDrafts } from './drafts/draftStore';
import { outbox } from './outbox/appOutbox';

/** Deletes the unsent items and drafts of an account that no longer exists. */
export async function discardUserData(userId: string): Promise<void> {
  await outbox.discardUserItems(userId);
  await removeOwnerDrafts(userId);
}
