import { apiClient } from '@/api/client';
import type { Schema } from '@/api/types';

import type { Comment, ModerationState } from '../types';

export async function fetchComments(projectId: string, cursor: string | null) {
  const url = `/projects/${projectId}/comments`;
  return (await apiClient.get<Schema<'CommentPage'>>(url, { params: { cursor } })).data;
}

export async function postComment(projectId: string, values: Schema<'CommentCreate'>) {
  return (await apiClient.post<Comment>(`/projects/${projectId}/comments`, values)).data;
}

export async function deleteComment(commentId: string): Promise<void> {
  await apiClient.delete(`/comments/${commentId}`);
}

export async function flagComment(commentId: string): Promise<void> {
  await apiClient.put(`/comments/${commentId}/flag`);
}

export async function fetchModeratedComments(state: ModerationState, cursor: string | null) {
  const params = { state, cursor };
  return (await apiClient.get<Schema<'ModeratedCommentPage'>>('/comments', { params })).data;
}

export async function reviewComment(commentId: string, hidden: boolean): Promise<void> {
  await apiClient.patch(`/comments/${commentId}`, { hidden });
}

export async function fetchBlockedAuthors() {
  return (await apiClient.get<Schema<'BlockedAuthorList'>>('/blocked-authors')).data.items;
}

export async function blockAuthor(authorId: string): Promise<void> {
  await apiClient.put(`/blocked-authors/${authorId}`);
}

export async function unblockAuthor(authorId: string): Promise<void> {
  await apiClient.delete(`/blocked-authors/${authorId}`);
}
