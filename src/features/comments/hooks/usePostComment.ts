import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { postComment } from '../services/commentService';
import { getCommentsQueryOptions } from './useCommentQueries';

export function usePostComment(projectId: string) {
  const queryClient = useQueryClient();
  const { queryKey } = getCommentsQueryOptions(projectId);
  // A retry of the same text keeps its ID, so a lost response cannot post it twice.
  const attemptRef = useRef<{ id: string; body: string }>(null);

  return useMutation({
    mutationFn: (body: string) => {
      if (attemptRef.current?.body !== body) attemptRef.current = { id: randomUUID(), body };
      return postComment(projectId, attemptRef.current);
    },
    onSuccess: (comment) => {
      attemptRef.current = null;
      queryClient.setQueryData(
        queryKey,
        (data) =>
          data && {
            ...data,
            pages: data.pages.map((page, index) => {
              const otherComments = page.items.filter(({ id }) => id !== comment.id);
              return { ...page, items: index === 0 ? [comment, ...otherComments] : otherComments };
            }),
          },
      );
      void queryClient.invalidateQueries({ queryKey });
    },
  });
}
