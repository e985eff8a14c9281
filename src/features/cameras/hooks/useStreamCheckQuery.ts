import { skipToken, useQuery } from '@tanstack/react-query';

import { checkStreamReachable } from '../services/cameraService';

/** Checks a stream whenever it is shown anew. Pass null to check nothing. */
export function useStreamCheckQuery(streamUrl: string | null) {
  return useQuery({
    queryKey: ['stream-check', streamUrl],
    queryFn: streamUrl ? () => checkStreamReachable(streamUrl) : skipToken,
    staleTime: 0,
  });
}
