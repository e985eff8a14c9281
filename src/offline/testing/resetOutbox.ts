import { outbox } from '../outbox/appOutbox';
import { removeAllFiles } from './fixtures';

/** Call in `beforeEach`: the app's outbox mirrors AsyncStorage, which the test setup clears. */
export async function resetOutbox(): Promise<void> {
  await outbox.load();
  await removeAllFiles();
}
