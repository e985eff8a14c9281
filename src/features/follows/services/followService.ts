import { apiClient } from '@/api/client';
import type { Schema } from '@/api/types';

export async function fetchFollowedProjectIds(): Promise<string[]> {
  return (await apiClient.get<Schema<'FollowedProjectIds'>>('/follows')).data.items;
}

export async function setFollowing(projectId: string, isFollowing: boolean): Promise<void> {
  await apiClient.request({ method: isFollowing ? 'put' : 'delete', url: `/follows/${projectId}` });
}
