import { apiClient } from '@/api/client';
import type { Schema } from '@/api/types';
import type { Profile } from '@/session/sessionStore';

export async function signInStaff(credentials: Schema<'LoginRequest'>) {
  return (await apiClient.post<Schema<'SessionPublic'>>('/auth/login', credentials)).data;
}

/** Also removes the push registration that was made with `token`. */
export async function revokeToken(token: string): Promise<void> {
  await apiClient.post('/auth/logout', undefined, {
    headers: { Authorization: `Bearer ${token}` },
  });
}

export async function fetchProfile() {
  return (await apiClient.get<Profile>('/account')).data;
}

export async function changePassword(change: Schema<'PasswordChange'>) {
  return (await apiClient.put<Profile>('/account/password', change)).data;
}

export async function deleteAccount(): Promise<void> {
  await apiClient.delete('/account');
}
