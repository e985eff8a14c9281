import { screen } from '@testing-library/react-native';

import { pressButton } from '@/testing/interactions';
import { renderScreen } from '@/testing/render';
import { signInAs } from '@/testing/session';
import { stubApi, stubApiFailure } from '@/testing/stubApi';

import { AUTHOR, buildPage } from '../testing/builders';
import { BlockedAuthorsScreen } from './BlockedAuthorsScreen';

async function renderBlockedAuthor() {
  signInAs('citizen');
  stubApi('get', '/blocked-authors', buildPage([AUTHOR]));
  renderScreen(<BlockedAuthorsScreen />);
  await screen.findByText('Budi');
}

it('unblocks an author', async () => {
  await renderBlockedAuthor();
  const requests = stubApi('delete', '/blocked-authors/{author_id}');
  stubApi('get', '/blocked-authors', buildPage([]));

  await pressButton('Unblock Budi');

  expect(await screen.findByText('You have blocked nobody')).toBeOnTheScreen();
  expect(requests[0]?.url).toBe('/blocked-authors/author-1');
});

it('keeps the author listed when unblocking fails', async () => {
  await renderBlockedAuthor();
  stubApiFailure('delete', '/blocked-authors/{author_id}', 'network');

  await pressButton('Unblock Budi');

  expect(await screen.findByText(/cannot be reached/)).toBeOnTheScreen();
  expect(screen.getByText('Budi')).toBeOnTheScreen();
});
