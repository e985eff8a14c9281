import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '@/components/Toast';
import { usePushPermission } from '@/features/alerts/hooks/usePushPermission';

import { setFollowing } from '../services/followService';
import { followsQueryOptions, useFollowedProjectIds } from './useFollowedProjectIds';

export function useFollowing(projectId: string) {
  const { t } = useTranslation('follows');
  const queryClient = useQueryClient();
  const followedIds = useFollowedProjectIds();
  const { requestPermission } = usePushPermission();
  const { queryKey } = followsQueryOptions;

  const mutation = useMutation({
    mutationFn: (shouldFollow: boolean) => setFollowing(projectId, shouldFollow),
    // Quick taps reach the server in order.
    scope: { id: 'follows' },
    onSuccess: (_response, shouldFollow) => {
      queryClient.setQueryData(queryKey, (projectIds = []) => {
        const otherIds = projectIds.filter((id) => id !== projectId);
        return shouldFollow ? [...otherIds, projectId] : otherIds;
      });
      void queryClient.invalidateQueries({ queryKey });
      showToast(t(shouldFollow ? 'followed' : 'unfollowed'));
      if (shouldFollow) void requestPermission();
    },
    onError: showErrorToast,
  });

  const isFollowing = mutation.isPending ? mutation.variables : followedIds.has(projectId);
  return { isFollowing, toggleFollowing: () => mutation.mutate(!isFollowing) };
}
