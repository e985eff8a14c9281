import { useSessionStore } from './sessionStore';

export function useSession() {
  const profile = useSessionStore((state) => state.profile);
  const role = profile?.role;
  return {
    profile,
    isSignedIn: profile !== null,
    isCitizen: role === 'citizen',
    isStaff: role === 'admin' || role === 'supervisor',
    isAdmin: role === 'admin',
  };
}
