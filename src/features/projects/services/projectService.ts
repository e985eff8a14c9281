import { apiClient } from '@/api/client';
import type { Schema } from '@/api/types';

import type { ProjectDetail } from '../types';

/** `projectId` can come from a link, so it is encoded. */
function getProjectPath(projectId: string): string {
  return `/projects/${encodeURIComponent(projectId)}`;
}

export async function fetchProject(projectId: string): Promise<ProjectDetail> {
  return (await apiClient.get<ProjectDetail>(getProjectPath(projectId))).data;
}

export async function createProject(body: Schema<'ProjectCreate'>): Promise<ProjectDetail> {
  return (await apiClient.post<ProjectDetail>('/projects', body)).data;
}

export async function updateProject(
  projectId: string,
  body: Schema<'ProjectUpdate'>,
): Promise<ProjectDetail> {
  return (await apiClient.patch<ProjectDetail>(getProjectPath(projectId), body)).data;
}

export async function deleteProject(projectId: string): Promise<void> {
  await apiClient.delete(getProjectPath(projectId));
}

export async function fetchAuditPage(cursor: string | undefined): Promise<Schema<'AuditPage'>> {
  return (await apiClient.get<Schema<'AuditPage'>>('/audit-log', { params: { cursor } })).data;
}
