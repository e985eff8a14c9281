import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { hasStatus } from '@/api/ApiError';
import { showErrorToast, showToast } from '@/components/Toast';

import {
  blockAuthor,
  deleteComment,
  flagComment,
  reviewComment,
  unblockAuthor,
} from '../services/commentService';
import type { CommentAuthor } from '../types';
import { COMMENTS_QUERY_KEY } from './useCommentQueries';

/** Stays pending until the lists on screen show the change, then confirms it. */
function useCommentMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<void>,
  getConfirmation: (variables: Variables) => string,
  onError?: (error: unknown) => void,
) {
  const queryClient = useQueryClient();
  const refreshLists = () => queryClient.invalidateQueries({ queryKey: COMMENTS_QUERY_KEY });
  return useMutation({
    mutationFn,
    onSuccess: async (_response, variables) => {
      await refreshLists();
      showToast(getConfirmation(variables));
    },
    onError: (error) => {
      // Someone else has deleted or hidden the comment.
      if (hasStatus(error, 404)) void refreshLists();
      onError?.(error);
    },
  });
}

export function useDeleteComment() {
  const { t } = useTranslation('comments');
  return useCommentMutation(deleteComment, () => t('deletion.done'));
}

export function useFlagComment() {
  const { t } = useTranslation('comments');
  return useCommentMutation(flagComment, () => t('menu.flagDone'), showErrorToast);
}

export function useReviewComment() {
  const { t } = useTranslation('comments');
  return useCommentMutation(
    ({ id, hidden }: { id: string; hidden: boolean }) => reviewComment(id, hidden),
    ({ hidden }) => t(hidden ? 'moderation.hideDone' : 'moderation.showDone'),
    showErrorToast,
  );
}

export function useBlockAuthor() {
  const { t } = useTranslation('comments');
  return useCommentMutation(
    (author: CommentAuthor) => blockAuthor(author.id),
    (author) => t('block.done', { name: author.display_name }),
  );
}

export function useUnblockAuthor() {
  const { t } = useTranslation('comments');
  return useCommentMutation(
    (author: CommentAuthor) => unblockAuthor(author.id),
    (author) => t('blocked.done', { name: author.display_name }),
    showErrorToast,
  );
}
