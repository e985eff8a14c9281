import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import axios from 'axios';

import {
  emitPlayerEvent,
  listPlayingUris,
  setPlayerStatus,
} from '@/features/media/testing/players';
import { buildProjectDetail, PROJECT_ID } from '@/features/projects/testing/builders';
import { openPlayers } from '@/testing/mocks/video';
import { pressButton } from '@/testing/interactions';
import { getCurrentRoute, renderScreen } from '@/testing/render';
import { signInAs } from '@/testing/session';

import { buildCamera } from '../testing/buildCamera';
import { CamerasTab } from './CamerasTab';

const fetchPlaylist = jest.spyOn(axios, 'get');

function renderTab(cameras = [buildCamera('Barat')]) {
  renderScreen(<CamerasTab project={buildProjectDetail({ cameras })} />);
}

beforeEach(() => void fetchPlaylist.mockResolvedValue({ data: '#EXTM3U\n' }));
afterEach(() => void jest.useRealTimers());

it('acceptance check 10: an unreachable stream shows "Camera unavailable"', async () => {
  fetchPlaylist.mockRejectedValue(new Error('connection refused'));

  renderTab();

  expect(await screen.findByText('Camera unavailable')).toBeOnTheScreen();
});

it('treats a web page in place of a playlist as unavailable', async () => {
  fetchPlaylist.mockResolvedValue({ data: '<html>' });

  renderTab();

  expect(await screen.findByText('Camera unavailable')).toBeOnTheScreen();
});

it('shows an inactive camera as unavailable without contacting it', async () => {
  renderTab([buildCamera('Barat', { active: false })]);

  expect(await screen.findByText('Camera unavailable')).toBeOnTheScreen();
  expect(fetchPlaylist).not.toHaveBeenCalled();
});

it('shows the Live badge only once the stream plays', async () => {
  renderTab();
  await pressButton('Watch live: Barat');
  expect(screen.queryByText('Live')).toBeNull();

  setPlayerStatus('readyToPlay');

  expect(screen.getByText('Live')).toBeOnTheScreen();
});

it('opens a playing stream full screen', async () => {
  renderTab();
  await pressButton('Watch live: Barat');
  setPlayerStatus('readyToPlay');

  await pressButton('Full screen');

  expect([...openPlayers][0]?.enterFullscreen).toHaveBeenCalled();
});

it('plays one camera at a time', async () => {
  renderTab([buildCamera('Barat'), buildCamera('Timur')]);

  await pressButton('Watch live: Barat');
  await pressButton('Watch live: Timur');

  expect(listPlayingUris()).toEqual(['https://cctv.example.org/timur.m3u8']);
});

it('gives up on a stalled stream within 10 seconds', async () => {
  renderTab();
  await pressButton('Watch live: Barat');
  setPlayerStatus('readyToPlay');
  // A fake handle passed to the real clearImmediate stalls Node's queue of immediates.
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'clearImmediate'] });

  setPlayerStatus('loading');
  act(() => jest.advanceTimersByTime(10_000));

  expect(screen.getByText('Camera unavailable')).toBeOnTheScreen();
  expect(listPlayingUris()).toEqual([]);
});

it('retries a stream that has ended', async () => {
  renderTab();
  await pressButton('Watch live: Barat');
  emitPlayerEvent('playToEnd');

  await pressButton('Try again');

  expect(listPlayingUris()).toEqual(['https://cctv.example.org/barat.m3u8']);
});

it('stops when another screen opens', async () => {
  signInAs('admin');
  renderTab();
  await pressButton('Watch live: Barat');

  await pressButton('Edit Barat');

  expect(getCurrentRoute()).toEqual({
    name: 'CameraEditor',
    params: { projectId: PROJECT_ID, cameraId: 'barat' },
  });
  expect(listPlayingUris()).toEqual([]);
});

it('says that CCTV needs a connection', async () => {
  onlineManager.setOnline(false);

  renderTab();

  expect(await screen.findByText('CCTV needs a connection')).toBeOnTheScreen();
});

it('offers no editor to a viewer of a site without cameras', async () => {
  renderTab([]);

  expect(await screen.findByText('No cameras on this site')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add camera' })).toBeNull();
});
