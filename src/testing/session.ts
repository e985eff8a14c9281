import { startSession, type Profile } from '@/session/sessionStore';

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    role: 'citizen',
    display_name: 'Sri Wahyuni',
    avatar_url: null,
    email: null,
    must_change_password: false,
    created_at: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}

/** Call before rendering. */
export function signInAs(role: Profile['role'], overrides: Partial<Profile> = {}): Profile {
  const email = role === 'citizen' ? null : 'sri@example.go.id';
  const profile = buildProfile({ role, email, ...overrides });
  startSession({ token: `${role}-token`, profile });
  return profile;
}
