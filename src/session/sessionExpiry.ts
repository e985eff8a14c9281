import { endSession } from './sessionStore';

const listeners = new Set<() => void>();

/** Ends a session that the server no longer accepts, as opposed to a sign-out. */
export function expireSession(): void {
  endSession();
  listeners.forEach((listener) => listener());
}

export function subscribeToSessionExpiry(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
