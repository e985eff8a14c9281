import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getServerUrl } from '@/api/urls';
import { buildProjectDetail, PROJECT_ID } from '@/features/projects/testing/builders';
import { pressButton } from '@/testing/interactions';
import { getCurrentRoute, renderScreen } from '@/testing/render';
import { stubApi, stubApiFailure } from '@/testing/stubApi';

// Loading the lazy pager's libraries inside a test can exceed the timeout of a query.
import '../components/gallery/Pager';
import { buildMedia } from '../testing/buildMedia';
import { listPlayingUris, setPlayerStatus } from '../testing/players';
import { MediaViewerScreen } from './MediaViewerScreen';

const MEDIA = [
  buildMedia('abutment', { caption: 'Abutmen barat', can_delete: true }),
  buildMedia('flight', { kind: 'video', source: 'drone', caption: 'Tampak udara' }),
  buildMedia('excavation', { caption: 'Galian', date: '2027-06-15', actual_pct: 22 }),
];

function stubMedia(media: typeof MEDIA) {
  stubApi('get', '/projects/{project_id}', buildProjectDetail({ media }));
}

function renderViewer(mediaId: string, { media = MEDIA, source = '' } = {}) {
  stubMedia(media);
  renderScreen(<MediaViewerScreen />, { params: { projectId: PROJECT_ID, mediaId, source } });
}

async function confirmDeletion() {
  await pressButton('Delete');
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1)!);
}

it('shows the caption, the date and the progress at that date', async () => {
  renderViewer('excavation');

  for (const text of ['Galian', '15 June 2027 · Ground', '22% complete', '3 of 3'])
    expect(await screen.findByText(text)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

it('turns the page on a swipe', async () => {
  renderViewer('abutment');
  await screen.findByLabelText(/Abutmen barat/);

  fireGestureHandler(getByGestureTestId('gallery-drag'), [
    { state: State.BEGAN },
    { state: State.ACTIVE, velocityX: -900 },
    { state: State.END, translationX: -300, velocityX: -900 },
  ]);

  expect(await screen.findByText('2 of 3')).toBeOnTheScreen();
});

it('stays within the chosen source', async () => {
  renderViewer('abutment', { source: 'ground' });

  await pressButton('Next');

  expect(await screen.findByText('Galian')).toBeOnTheScreen();
});

it('plays a video only while it is the current page', async () => {
  renderViewer('flight');
  await waitFor(() => expect(listPlayingUris()).toEqual([getServerUrl('/files/flight')]));

  await pressButton('Next');

  expect(listPlayingUris()).toEqual([]);
});

it('offers to retry a video that fails', async () => {
  renderViewer('flight');
  await screen.findByTestId('video-view');

  setPlayerStatus('error');
  expect(screen.getByText('This video could not be played')).toBeOnTheScreen();
  await pressButton('Try again');

  expect(listPlayingUris()).toHaveLength(1);
});

it('says that video needs a connection', async () => {
  renderViewer('flight');
  await screen.findByTestId('video-view');

  act(() => onlineManager.setOnline(false));

  expect(screen.getByText('Video needs a connection')).toBeOnTheScreen();
});

it('deletes an item and moves to the next one', async () => {
  renderViewer('abutment');
  await screen.findByText('1 of 3');
  const requests = stubApi('delete', '/media/{media_id}');
  stubMedia(MEDIA.slice(1));

  await confirmDeletion();

  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
  expect(requests).toMatchObject([{ url: '/media/abutment' }]);
});

it('closes after the only item is deleted', async () => {
  renderViewer('abutment', { media: MEDIA.slice(0, 1) });
  stubApi('delete', '/media/{media_id}');

  await confirmDeletion();

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
});

it('shows why a deletion failed', async () => {
  renderViewer('abutment');
  stubApiFailure('delete', '/media/{media_id}', 'network');

  await confirmDeletion();

  expect(await screen.findByText(/server cannot be reached/)).toBeOnTheScreen();
});

it('explains a link to an item that was deleted', async () => {
  renderViewer('unknown');

  expect(await screen.findByText('This photo or video is gone')).toBeOnTheScreen();
});
