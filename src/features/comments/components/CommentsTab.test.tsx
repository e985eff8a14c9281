import { onlineManager } from '@tanstack/react-query';
import { screen, waitFor, within } from '@testing-library/react-native';

import { resetOutbox } from '@/offline/testing/resetOutbox';
import { enterText, pressButton } from '@/testing/interactions';
import { getCurrentRoute, renderScreen } from '@/testing/render';
import { signInAs } from '@/testing/session';
import { stubApi, stubApiFailure } from '@/testing/stubApi';

import { AUTHOR, buildComment, buildPage } from '../testing/builders';
import type { Comment } from '../types';
import { CommentsTab } from './CommentsTab';

const COMMENTS_PATH = '/projects/{project_id}/comments';
const MENU_LABEL = 'Options for the comment by Budi';

function stubComments(...comments: Comment[]) {
  stubApi('get', COMMENTS_PATH, buildPage(comments));
}

async function renderComments(...comments: Comment[]) {
  stubComments(...comments);
  renderScreen(<CommentsTab projectId="project-1" />);
  await screen.findByText(comments[0]?.body ?? 'No comments yet');
}

async function submitComment(body: string) {
  enterText('Write a comment', body);
  await pressButton('Post comment');
}

beforeEach(resetOutbox);

describe('reading', () => {
  it('sends a viewer to sign in', async () => {
    await renderComments(buildComment());

    await pressButton('Sign in to comment');

    expect(getCurrentRoute().name).toBe('SignIn');
  });

  it('tells staff that comments are for citizen accounts', async () => {
    signInAs('supervisor');

    await renderComments(buildComment());

    expect(screen.getByText('Sign in to comment')).toBeOnTheScreen();
    expect(screen.getByText(/for citizen accounts/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(MENU_LABEL)).toBeNull();
  });

  it('labels a comment whose author deleted their account', async () => {
    await renderComments(buildComment({ author_id: null, author: null }));

    expect(screen.getByText('Deleted account')).toBeOnTheScreen();
  });

  it('loads the next page with its cursor', async () => {
    stubApi('get', COMMENTS_PATH, ({ params }) =>
      (params as { cursor: string | null }).cursor === 'page-2'
        ? buildPage([buildComment({ id: 'comment-2', body: 'Komentar lama' })])
        : buildPage([buildComment()], 'page-2'),
    );
    renderScreen(<CommentsTab projectId="project-1" />);

    await pressButton('Load more');

    expect(await screen.findByText('Komentar lama')).toBeOnTheScreen();
  });

  it('retries after a failed load', async () => {
    stubApiFailure('get', COMMENTS_PATH, { status: 400 });
    renderScreen(<CommentsTab projectId="project-1" />);
    await screen.findByText('This could not be loaded');
    stubComments(buildComment());

    await pressButton('Try again');

    expect(await screen.findByText('Kapan selesai?')).toBeOnTheScreen();
  });

  it('says so when it is offline with nothing saved', async () => {
    onlineManager.setOnline(false);

    renderScreen(<CommentsTab projectId="project-1" />);

    expect(await screen.findByText('You are offline')).toBeOnTheScreen();
  });
});

describe('posting', () => {
  beforeEach(() => void signInAs('citizen'));

  it('shows the comment first and empties the field, even if the list cannot reload', async () => {
    await renderComments(buildComment());
    const requests = stubApi('post', COMMENTS_PATH, buildComment({ id: 'new', body: 'Mantap' }));
    stubApiFailure('get', COMMENTS_PATH, { status: 400 });

    await submitComment('  Mantap ');

    await screen.findByText('Mantap');
    const bodies = screen
      .getAllByText(/^(Mantap|Kapan selesai\?)$/)
      .map((text) => text.children[0]);
    expect(bodies).toEqual(['Mantap', 'Kapan selesai?']);
    expect(requests[0]?.body).toMatchObject({ body: 'Mantap' });
    expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('');
  });

  it('keeps the text after a timeout, and retries it with the same ID', async () => {
    await renderComments();
    const requests = stubApiFailure('post', COMMENTS_PATH, 'timeout');
    await submitComment('Mantap');
    await screen.findByText(/took too long/);

    await pressButton('Post comment');

    expect(requests).toHaveLength(2);
    expect(requests[1]?.body).toEqual(requests[0]?.body);
  });

  it('says when the user can post again after a 429', async () => {
    await renderComments();
    const now = jest.spyOn(Date, 'now').mockReturnValue(new Date(2027, 6, 1, 9, 0, 30).getTime());
    stubApiFailure('post', COMMENTS_PATH, { status: 429, retryAfterSeconds: 600 });

    await submitComment('Mantap');

    expect(await screen.findByText(/You can post again at 09:11\./)).toBeOnTheScreen();
    now.mockRestore();
  });

  it('refuses more than 1,000 characters without cutting the text', async () => {
    await renderComments();

    await submitComment('x'.repeat(1001));

    expect(await screen.findByText('Use at most 1,000 characters.')).toBeOnTheScreen();
    expect(screen.getByText('1001/1000')).toBeOnTheScreen();
  });

  it('restores unsent text when the tab opens again', async () => {
    await renderComments();
    enterText('Write a comment', 'Belum selesai diketik');
    screen.unmount();

    await renderComments();

    expect(await screen.findByDisplayValue('Belum selesai diketik')).toBeOnTheScreen();
  });
});

describe('the menu', () => {
  it('deletes an own comment after a confirmation', async () => {
    signInAs('citizen', { id: AUTHOR.id });
    await renderComments(buildComment());
    const requests = stubApi('delete', '/comments/{comment_id}', () => void stubComments());
    await pressButton(MENU_LABEL);

    await pressButton('Delete comment');
    await pressButton('Delete');

    expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
    expect(requests[0]?.url).toBe('/comments/comment-1');
  });

  it("flags another citizen's comment", async () => {
    signInAs('citizen');
    await renderComments(buildComment());
    stubApi('put', '/comments/{comment_id}/flag', () => {
      stubComments(buildComment({ flagged_by_viewer: true }));
      return undefined;
    });
    await pressButton(MENU_LABEL);

    await pressButton(/Flag comment/);

    expect(await screen.findByText('Flagged by you')).toBeOnTheScreen();
  });

  it('shows a failed block in its dialog', async () => {
    signInAs('citizen');
    await renderComments(buildComment());
    const requests = stubApiFailure('put', '/blocked-authors/{author_id}', 'network');
    await pressButton(MENU_LABEL);

    await pressButton(/Block Budi/);
    await pressButton('Block');

    const dialog = within(screen.getByLabelText('Block Budi?'));
    expect(await dialog.findByText(/cannot be reached/)).toBeOnTheScreen();
    expect(requests[0]?.url).toBe('/blocked-authors/author-1');
  });

  it('lets an admin restore a hidden comment', async () => {
    signInAs('admin');
    await renderComments(buildComment({ hidden: true }));
    const requests = stubApi('patch', '/comments/{comment_id}', buildComment());
    stubComments(buildComment());
    await pressButton(MENU_LABEL);

    await pressButton(/Restore comment/);

    await waitFor(() => expect(screen.queryByText('Hidden')).toBeNull());
    expect(requests[0]?.body).toEqual({ hidden: false });
  });
});
