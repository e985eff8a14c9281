import type { Comment, CommentAuthor, ModeratedComment } from '../types';

export const AUTHOR: CommentAuthor = { id: 'author-1', display_name: 'Budi', avatar_url: null };

const commonValues = {
  id: 'comment-1',
  project_id: 'project-1',
  author_id: AUTHOR.id,
  author: AUTHOR,
  body: 'Kapan selesai?',
  hidden: false,
  created_at: '2025-07-01T02:00:00Z',
};

export function buildComment(overrides: Partial<Comment> = {}): Comment {
  return { ...commonValues, flagged_by_viewer: false, ...overrides };
}

export function buildModeratedComment(overrides: Partial<ModeratedComment> = {}): ModeratedComment {
  return { ...commonValues, project_name: 'Jembatan Sikopek', flag_count: 2, ...overrides };
}

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, next_cursor: nextCursor };
}
