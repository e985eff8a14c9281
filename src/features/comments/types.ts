import type { Schema } from '@/api/types';

export type Comment = Schema<'CommentPublic'>;
export type CommentAuthor = Schema<'CommentAuthor'>;
export type ModeratedComment = Schema<'ModeratedComment'>;
export type ModerationState = Schema<'ModerationState'>;
