import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listPlayingUris } from '@/features/media/testing/players';
import { buildProjectSummary } from '@/features/project-list/testing/buildProjectSummary';
import { buildProjectDetail, PROJECT_ID } from '@/features/projects/testing/builders';
import { getCurrentRoute, renderScreen } from '@/testing/render';
import { signInAs } from '@/testing/session';
import { stubApi, stubApiFailure } from '@/testing/stubApi';

import { buildCamera } from '../testing/buildCamera';
import { CameraEditorScreen } from './CameraEditorScreen';

const CAMERA = buildCamera('Barat');
const STREAM_URL = 'https://cctv.example.org/timur/index.m3u8';

function renderEditor(cameraId?: string) {
  signInAs('admin');
  stubApi('get', '/projects/{project_id}', buildProjectDetail({ cameras: [CAMERA] }));
  renderScreen(<CameraEditorScreen />, { params: { projectId: PROJECT_ID, cameraId } });
}

async function fillForm(streamUrl: string) {
  fireEvent.changeText(await screen.findByLabelText('Camera name'), 'Timur');
  fireEvent.changeText(screen.getByLabelText('Stream URL'), streamUrl);
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

function waitUntilClosed() {
  return waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
}

it('creates a camera and returns', async () => {
  const requests = stubApi('post', '/projects/{project_id}/cameras', CAMERA);
  renderEditor();
  await fillForm(` ${STREAM_URL} `);

  await pressButton('Save camera');

  await waitUntilClosed();
  expect(requests[0]?.body).toEqual({
    id: expect.any(String),
    name: 'Timur',
    stream_url: STREAM_URL,
    active: true,
  });
});

it('test-plays the typed URL before it is saved', async () => {
  renderEditor();
  await fillForm(STREAM_URL);

  await pressButton('Test the stream');

  await waitFor(() => expect(listPlayingUris()).toEqual([STREAM_URL]));
});

it.each([
  ['rtsp://cctv.example.org/a.m3u8', /starts with https/],
  ['https://admin:secret@cctv.example.org/a.m3u8', /Remove the user name and password/],
  ['https://cctv.example.org/watch?v=a.m3u8', /Enter the HLS address/],
])('explains why %s cannot be played', async (streamUrl, expectedMessage) => {
  renderEditor();
  await fillForm(streamUrl);

  await pressButton('Test the stream');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(listPlayingUris()).toEqual([]);
});

it("shows the server's refusal beside the URL", async () => {
  const errors = [{ field: 'stream_url', code: 'stream_url_not_https', limit: null }];
  stubApiFailure('post', '/projects/{project_id}/cameras', { status: 422, errors });
  renderEditor();
  await fillForm('http://cctv.example.org/a.m3u8');

  await pressButton('Save camera');

  expect(await screen.findByText('Enter an address that starts with https://.')).toBeOnTheScreen();
});

it('moves a camera to a project that is found by name', async () => {
  const items = [buildProjectSummary({ id: 'drain', name: 'Saluran Kaligawe' })];
  stubApi('get', '/projects', { items, today: '2027-07-01' });
  const requests = stubApi('patch', '/cameras/{camera_id}', CAMERA);
  renderEditor('barat');

  await pressButton('Project');
  fireEvent.changeText(screen.getByLabelText('Search by name'), 'kaligawe');
  await pressButton(/Saluran Kaligawe/);
  await pressButton('Save camera');

  await waitUntilClosed();
  expect(requests).toMatchObject([{ url: '/cameras/barat', body: { project_id: 'drain' } }]);
});

it('deletes an edited camera after one confirmation', async () => {
  const requests = stubApi('delete', '/cameras/{camera_id}');
  renderEditor('barat');
  await fillForm(STREAM_URL);

  await pressButton('Delete camera');
  await pressButton('Delete');

  await waitUntilClosed();
  expect(requests).toMatchObject([{ url: '/cameras/barat' }]);
});

it('explains a link to a camera that was deleted', async () => {
  renderEditor('unknown');

  expect(await screen.findByText('This camera is gone')).toBeOnTheScreen();
});
