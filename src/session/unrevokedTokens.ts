import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { sessionStorage } from './sessionStorage';

/** Tokens of ended sessions that the server still accepts, and still sends pushes for. */
export const useUnrevokedTokens = create<{ tokens: string[] }>()(
  persist(() => ({ tokens: [] as string[] }), {
    name: 'tilik.unrevokedTokens',
    storage: createJSONStorage(() => sessionStorage),
  }),
);

export function addUnrevokedToken(token: string): void {
  useUnrevokedTokens.setState(({ tokens }) => ({ tokens: [...tokens, token] }));
}

export function removeUnrevokedToken(token: string): void {
  useUnrevokedTokens.setState(({ tokens }) => ({
    tokens: tokens.filter((candidate) => candidate !== token),
  }));
}
