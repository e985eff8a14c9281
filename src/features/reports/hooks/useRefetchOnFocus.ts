import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { reportKeys } from './reportKeys';

/** A tab stays mounted, so returning to it would otherwise show the reports as it left them. */
export function useRefetchOnFocus(): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      for (const queryKey of [reportKeys.lists, reportKeys.maps]) {
        void queryClient.refetchQueries({ queryKey, type: 'active' }, { cancelRefetch: false });
      }
    }, [queryClient]),
  );
}
