import { fireEvent, screen } from '@testing-library/react-native';

import { buildProjectDetail, PROJECT_ID } from '@/features/projects/testing/builders';
import { enqueueMedia } from '@/offline';
import { importAttachment } from '@/offline/testing/fixtures';
import { resetOutbox } from '@/offline/testing/resetOutbox';
import { getCurrentRoute, renderScreen } from '@/testing/render';
import { signInAs } from '@/testing/session';

import { buildMedia } from '../testing/buildMedia';
import type { Media } from '../types';
import { MediaTab } from './MediaTab';

const MEDIA = [
  buildMedia('drone-video', { kind: 'video', source: 'drone' }),
  buildMedia('ground-video', { kind: 'video', duration_seconds: 60 }),
  buildMedia('photo', { date: '2027-06-15', actual_pct: 22, caption: 'Galian' }),
];

function renderTab(media: Media[]) {
  renderScreen(<MediaTab project={buildProjectDetail({ media })} />);
}

function listTileLabels() {
  const tiles = screen.queryAllByRole('button', { name: /^(Photo|Video),/ });
  return tiles.map(({ props }) => props.accessibilityLabel);
}

beforeEach(resetOutbox);

it('shows the progress of each date and the duration of each video', async () => {
  renderTab(MEDIA);

  for (const text of [
    '1 July 2027',
    '30% complete',
    '15 June 2027',
    '22% complete',
    '0:42',
    '1:00',
  ])
    expect(await screen.findByText(text)).toBeOnTheScreen();
});

it('acceptance check 11: the drone filter shows only drone items', async () => {
  renderTab(MEDIA);

  fireEvent.press(await screen.findByRole('button', { name: 'Drone 1' }));

  expect(listTileLabels()).toEqual(['Video, Drone, 0:42, 1 Jul 2027']);
});

it('opens the viewer on the filtered items', async () => {
  renderTab(MEDIA);
  fireEvent.press(await screen.findByRole('button', { name: 'Ground 2' }));

  fireEvent.press(screen.getByRole('button', { name: 'Photo, Ground, 15 Jun 2027, Galian' }));

  expect(getCurrentRoute()).toEqual({
    name: 'MediaViewer',
    params: { projectId: PROJECT_ID, mediaId: 'photo', source: 'ground' },
  });
});

it('offers a way back from a filter that matches nothing', async () => {
  renderTab([buildMedia('photo')]);
  fireEvent.press(await screen.findByRole('button', { name: 'Drone 0' }));
  expect(screen.getByText('No drone footage yet')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Show all' }));

  expect(listTileLabels()).toHaveLength(1);
});

it('offers no upload to an unassigned supervisor', async () => {
  signInAs('supervisor');

  renderTab([]);

  expect(await screen.findByText('No photos or videos yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add media' })).toBeNull();
});

it('leads an admin from the empty state to Add media', async () => {
  signInAs('admin');
  renderTab([]);

  fireEvent.press(await screen.findByRole('button', { name: 'Add media' }));

  expect(getCurrentRoute()).toEqual({ name: 'AddMedia', params: { projectId: PROJECT_ID } });
});

it('lists an upload that is still queued', async () => {
  signInAs('admin');
  await enqueueMedia({ id: PROJECT_ID, name: 'Jembatan' }, [await importAttachment()]);

  renderTab([]);

  expect(await screen.findByText('Queued')).toBeOnTheScreen();
});
