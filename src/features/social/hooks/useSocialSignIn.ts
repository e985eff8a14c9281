import { skipToken, useMutation, useQuery } from '@tanstack/react-query';

import { startSession } from '@/session/sessionStore';
import { playHaptic } from '@/utils/haptics';

import { prepareAuthorization, requestGrant, type Authorization } from '../services/authorization';
import { fetchProviders, signInCitizen } from '../services/socialService';

export function useSocialSignIn() {
  const providersQuery = useQuery({
    queryKey: ['signInProviders'],
    queryFn: fetchProviders,
    // Offline, the user gets an error with a retry, not an endless skeleton.
    networkMode: 'always',
    refetchOnReconnect: true,
  });
  const providers = providersQuery.data;

  // Prepared ahead, because a browser allows the popup only straight from the tap.
  const authorizationsQuery = useQuery({
    queryKey: ['signInAuthorizations', providers],
    queryFn: providers ? () => Promise.all(providers.map(prepareAuthorization)) : skipToken,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });
  const authorizations = authorizationsQuery.data;

  const signIn = useMutation({
    mutationFn: async (authorization: Authorization) => {
      const grant = await requestGrant(authorization);
      return grant && signInCitizen(grant);
    },
    onSuccess: (session) => {
      if (!session) return;
      playHaptic('success');
      startSession(session);
    },
    onError: () => playHaptic('error'),
    onSettled: () => authorizationsQuery.refetch(),
  });

  function retry() {
    const authorization = authorizations?.find(
      ({ provider }) => provider === signIn.variables?.provider,
    );
    if (authorization) signIn.mutate(authorization);
    else void (providers ? authorizationsQuery : providersQuery).refetch();
  }

  const isLoading = providersQuery.isFetching || authorizationsQuery.isFetching;
  const loadError = isLoading ? null : (providersQuery.error ?? authorizationsQuery.error);
  return {
    authorizations,
    pendingProvider: signIn.isPending ? signIn.variables.provider : null,
    error: authorizations ? signIn.error : loadError,
    signIn: signIn.mutate,
    retry,
  };
}
