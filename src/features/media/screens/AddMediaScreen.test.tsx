import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProjectDetail, PROJECT_ID } from '@/features/projects/testing/builders';
import { outbox } from '@/offline/outbox/appOutbox';
import { resetOutbox } from '@/offline/testing/resetOutbox';
import { getCurrentRoute, renderScreen } from '@/testing/render';
import { signInAs } from '@/testing/session';
import { stubApi } from '@/testing/stubApi';

import { buildPhotoAsset, buildVideoAsset, stubPickedAssets } from '../testing/stubPicker';
import { AddMediaScreen } from './AddMediaScreen';

function renderAddMedia(role: 'admin' | 'supervisor' = 'admin') {
  signInAs(role);
  stubApi('get', '/projects/{project_id}', buildProjectDetail());
  return renderScreen(<AddMediaScreen />, { params: { projectId: PROJECT_ID } });
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

beforeEach(resetOutbox);

it('queues a video with its source and caption, and returns', async () => {
  renderAddMedia();
  stubPickedAssets([buildVideoAsset()], 'camera');
  await pressButton('Record video');

  fireEvent.press(await screen.findByRole('radio', { name: 'Drone' }));
  fireEvent.changeText(screen.getByLabelText('Caption of Video 1'), 'Tampak udara');
  await pressButton('Upload');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  expect(await outbox.load()).toMatchObject([
    {
      project: { id: PROJECT_ID },
      attachment: { kind: 'video', source: 'drone', caption: 'Tampak udara' },
    },
  ]);
});

it('names the limit of a refused video and keeps the other files', async () => {
  renderAddMedia();
  stubPickedAssets([buildVideoAsset({ duration: 75_000 }), buildPhotoAsset()]);

  await pressButton('Choose from gallery');

  expect(await screen.findByLabelText('Caption of Photo 1')).toBeOnTheScreen();
  expect(screen.getByText(/longer than 60 seconds/)).toBeOnTheScreen();
});

it('restores the picked files when it is reopened', async () => {
  const { unmount } = renderAddMedia();
  stubPickedAssets([buildPhotoAsset()]);
  await pressButton('Choose from gallery');
  await screen.findByLabelText('Caption of Photo 1');
  unmount();

  renderAddMedia();

  expect(await screen.findByLabelText('Caption of Photo 1')).toBeOnTheScreen();
});

it('asks for a file before uploading', async () => {
  renderAddMedia();

  await pressButton('Upload');

  expect(await screen.findByText('Add at least one photo or video.')).toBeOnTheScreen();
});

it('tells an unassigned supervisor that they cannot add media', async () => {
  renderAddMedia('supervisor');

  expect(await screen.findByText('Not your project')).toBeOnTheScreen();
});
