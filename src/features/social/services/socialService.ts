import { apiClient } from '@/api/client';
import type { Schema } from '@/api/types';

export type Provider = Schema<'ProviderPublic'>;

export async function fetchProviders(): Promise<Provider[]> {
  return (await apiClient.get<Schema<'ProviderList'>>('/auth/providers')).data.items;
}

export async function signInCitizen(grant: Schema<'SocialSignIn'>) {
  return (await apiClient.post<Schema<'SessionPublic'>>('/auth/social', grant)).data;
}
