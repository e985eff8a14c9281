import { useInfiniteQuery } from '@tanstack/react-query';

import { fetchAuditPage } from '../services/projectService';

export function useAuditLogQuery() {
  return useInfiniteQuery({
    queryKey: ['audit-log'],
    queryFn: ({ pageParam }) => fetchAuditPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
    select: (data) => data.pages.flatMap((page) => page.items),
    // The editor, imports and bulk actions all add entries, so each visit loads it again.
    staleTime: 0,
  });
}
