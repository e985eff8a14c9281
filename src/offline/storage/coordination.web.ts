import type { WithLock } from './types';

/** Web Locks span all tabs, and the browser releases those of a tab that closes or crashes. */
export const withLock: WithLock = async (name, task) =>
  await navigator.locks.request(`tilik-${name}`, task);

/** Calls `onChange` when another tab calls `notify`. */
export function connectOtherInstances(onChange: () => void): { notify: () => void } {
  const channel = new BroadcastChannel('tilik-outbox');
  channel.addEventListener('message', onChange);
  return { notify: () => channel.postMessage(null) };
}
