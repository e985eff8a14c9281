import { onlineManager } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { useUnrevokedTokens } from '@/session/unrevokedTokens';
import { TestProviders } from '@/testing/render';
import { signInAs } from '@/testing/session';
import { stubApi, stubApiFailure } from '@/testing/stubApi';

import { useResumeSignOuts, useSignOut } from './useSignOut';

test('the next launch revokes the token of an offline sign-out', async () => {
  signInAs('supervisor');
  onlineManager.setOnline(false);
  const { result, unmount } = renderHook(useSignOut, { wrapper: TestProviders });
  await act(async () => result.current());
  unmount();
  queryClient.clear();
  const requests = stubApi('post', '/auth/logout');
  onlineManager.setOnline(true);

  renderHook(useResumeSignOuts, { wrapper: TestProviders });

  await waitFor(() => expect(useUnrevokedTokens.getState().tokens).toEqual([]));
  expect(requests).toMatchObject([{ authorization: 'Bearer supervisor-token' }]);
});

test('a token that the server no longer accepts is forgotten', async () => {
  useUnrevokedTokens.setState({ tokens: ['expired-token'] });
  stubApiFailure('post', '/auth/logout', { status: 401 });

  renderHook(useResumeSignOuts, { wrapper: TestProviders });

  await waitFor(() => expect(useUnrevokedTokens.getState().tokens).toEqual([]));
});
