import { useSessionStore } from '@/session/sessionStore';

/** Returns the ID under which drafts and cached responses are stored. */
export function useOwnerId(): string {
  return useSessionStore((session) => session.profile?.id ?? 'viewer');
}
