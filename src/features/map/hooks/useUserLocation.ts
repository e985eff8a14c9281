import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getCurrentCoordinates, isLocationDenied } from '../services/locationService';
import type { Coordinates } from '../types';

const PERMISSION_QUERY_KEY = ['location-denied'];

/** Asks for permission only when `locate` is called. */
export function useUserLocation() {
  const queryClient = useQueryClient();
  // Always stale, so it is read again when the user returns from the system settings.
  const permission = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: isLocationDenied,
    networkMode: 'always',
    staleTime: 0,
  });
  const position = useMutation({
    mutationFn: getCurrentCoordinates,
    onSuccess: (coordinates) => queryClient.setQueryData(PERMISSION_QUERY_KEY, !coordinates),
  });

  function locate(onLocated: (coordinates: Coordinates) => void, onError?: () => void): void {
    position.mutate(undefined, {
      onSuccess: (coordinates) => coordinates && onLocated(coordinates),
      onError,
    });
  }

  return {
    locate,
    coordinates: position.data ?? undefined,
    isDenied: permission.data === true,
    isLocating: position.isPending,
    hasFailed: position.isError,
  };
}

export type UserLocation = ReturnType<typeof useUserLocation>;
