import { apiClient } from '@/api/client';
import type { Schema } from '@/api/types';

export type ProjectSummary = Schema<'ProjectSummary'>;
export type ProjectCategory = Schema<'ProjectCategory'>;

export async function fetchProjects(): Promise<ProjectSummary[]> {
  return (await apiClient.get<Schema<'ProjectList'>>('/projects')).data.items;
}
