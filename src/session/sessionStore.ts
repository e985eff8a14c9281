import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Schema } from '@/api/types';

import { sessionStorage } from './sessionStorage';

export type Profile = Schema<'ProfilePublic'>;
export type Session = { token: string; profile: Profile };

type SessionState = Session | { token: null; profile: null };

const signedOutState: SessionState = { token: null, profile: null };

/**
 * The storage is synchronous, so the session is restored before the first render and with no
 * network. To act on sign-in or sign-out, subscribe to this store.
 */
export const useSessionStore = create<SessionState>()(
  persist((): SessionState => signedOutState, {
    name: 'tilik.session',
    storage: createJSONStorage(() => sessionStorage),
  }),
);

export function startSession({ token, profile }: Session): void {
  useSessionStore.setState({ token, profile });
}

export function updateProfile(profile: Profile): void {
  useSessionStore.setState((state) => (state.profile?.id === profile.id ? { profile } : state));
}

export function endSession(): void {
  useSessionStore.setState(signedOutState);
}
