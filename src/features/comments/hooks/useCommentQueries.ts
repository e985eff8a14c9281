import { infiniteQueryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import {
  fetchBlockedAuthors,
  fetchComments,
  fetchModeratedComments,
} from '../services/commentService';
import type { ModerationState } from '../types';

/** The prefix of every key here: a review or a block changes several of these lists. */
export const COMMENTS_QUERY_KEY = ['comments'];

export function getCommentsQueryOptions(projectId: string) {
  return infiniteQueryOptions({
    queryKey: [...COMMENTS_QUERY_KEY, 'project', projectId],
    queryFn: ({ pageParam }) => fetchComments(projectId, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next_cursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    meta: { persist: true },
  });
}

export function useCommentsQuery(projectId: string) {
  return useInfiniteQuery(getCommentsQueryOptions(projectId));
}

export function useModeratedCommentsQuery(state: ModerationState) {
  return useInfiniteQuery({
    queryKey: [...COMMENTS_QUERY_KEY, 'moderated', state],
    queryFn: ({ pageParam }) => fetchModeratedComments(state, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next_cursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    staleTime: 0,
  });
}

export function useBlockedAuthorsQuery() {
  return useQuery({
    queryKey: [...COMMENTS_QUERY_KEY, 'blockedAuthors'],
    queryFn: fetchBlockedAuthors,
  });
}
