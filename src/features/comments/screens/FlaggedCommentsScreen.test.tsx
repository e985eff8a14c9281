import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@/testing/interactions';
import { getCurrentRoute, renderScreen } from '@/testing/render';
import { signInAs } from '@/testing/session';
import { stubApi, stubApiFailure } from '@/testing/stubApi';

import { buildComment, buildModeratedComment, buildPage } from '../testing/builders';
import { FlaggedCommentsScreen } from './FlaggedCommentsScreen';

async function renderFlaggedComment() {
  signInAs('admin');
  stubApi('get', '/comments', buildPage([buildModeratedComment()]));
  renderScreen(<FlaggedCommentsScreen />);
  await screen.findByText('2 flags');
}

it.each([
  ['Hide', true],
  ['Keep', false],
])('takes a comment off the list with %s', async (label, hidden) => {
  await renderFlaggedComment();
  const requests = stubApi('patch', '/comments/{comment_id}', buildComment({ hidden }));
  stubApi('get', '/comments', buildPage([]));

  await pressButton(label);

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  expect(requests).toMatchObject([{ url: '/comments/comment-1', body: { hidden } }]);
});

it('keeps the comment listed when the review fails', async () => {
  await renderFlaggedComment();
  stubApiFailure('patch', '/comments/{comment_id}', 'network');

  await pressButton('Hide');

  expect(await screen.findByText(/cannot be reached/)).toBeOnTheScreen();
  expect(screen.getByText('Kapan selesai?')).toBeOnTheScreen();
});

it('offers to restore hidden comments', async () => {
  await renderFlaggedComment();
  const hiddenComment = buildModeratedComment({ hidden: true, flag_count: 0 });
  const requests = stubApi('get', '/comments', buildPage([hiddenComment]));

  fireEvent.press(screen.getByRole('radio', { name: 'Hidden' }));

  expect(await screen.findByRole('button', { name: 'Restore' })).toBeOnTheScreen();
  expect(requests[0]?.params).toMatchObject({ state: 'hidden' });
});

it("opens the project's comments", async () => {
  await renderFlaggedComment();

  fireEvent.press(screen.getByRole('link', { name: /Jembatan Sikopek/ }));

  expect(getCurrentRoute()).toEqual({
    name: 'ProjectDetail',
    params: { projectId: 'project-1', tab: 'comments' },
  });
});
