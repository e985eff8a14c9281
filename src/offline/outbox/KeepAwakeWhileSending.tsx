import { useKeepAwake } from 'expo-keep-awake';
import { useStore } from 'zustand';

import { outbox } from './appOutbox';

function WakeLock() {
  // Releasing the lock rejects when Android has destroyed the activity.
  useKeepAwake('outbox', { suppressDeactivateWarnings: true });
  return null;
}

/** A phone that locks itself suspends the app, and an upload then restarts from its first byte. */
export function KeepAwakeWhileSending() {
  const isSending = useStore(
    outbox.senderStore,
    ({ progressById }) => Object.keys(progressById).length > 0,
  );
  return isSending ? <WakeLock /> : null;
}
