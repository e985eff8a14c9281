import { screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { pressButton } from '@/testing/interactions';
import { getCurrentRoute, renderScreen } from '@/testing/render';
import { signInAs } from '@/testing/session';
import { stubApi, stubApiFailure } from '@/testing/stubApi';

import { FollowButton } from './FollowButton';

function stubFollows(...projectIds: string[]) {
  return stubApi('get', '/follows', { items: projectIds, next_cursor: null });
}

function renderButton() {
  renderScreen(<FollowButton project={{ id: 'project-1' }} />);
}

it('follows a project', async () => {
  signInAs('citizen');
  stubFollows();
  const requests = stubApi('put', '/follows/{project_id}', () => void stubFollows('project-1'));
  renderButton();

  await pressButton('Follow project');

  expect(await screen.findByText('Following this project')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Stop following project')).toBeOnTheScreen();
  expect(requests[0]?.url).toBe('/follows/project-1');
});

it('stops following a project', async () => {
  signInAs('citizen');
  stubFollows('project-1');
  stubApi('delete', '/follows/{project_id}', () => void stubFollows());
  renderButton();

  await pressButton('Stop following project');

  expect(await screen.findByText('No longer following')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Follow project')).toBeOnTheScreen();
});

it('returns to the saved state when the request fails', async () => {
  signInAs('citizen');
  stubFollows();
  stubApiFailure('put', '/follows/{project_id}', 'network');
  renderButton();

  await pressButton('Follow project');

  expect(await screen.findByText(/cannot be reached/)).toBeOnTheScreen();
  expect(await screen.findByLabelText('Follow project')).toBeOnTheScreen();
});

it('sends a viewer to sign in, with no request', async () => {
  const requests = stubFollows();
  renderButton();

  await pressButton('Follow project');

  expect(getCurrentRoute().name).toBe('SignIn');
  expect(requests).toEqual([]);
});

it('is absent for staff', async () => {
  signInAs('admin');

  renderButton();

  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(screen.queryByLabelText('Follow project')).toBeNull();
});
