import { act } from '@testing-library/react-native';
import type { VideoPlayerStatus } from 'expo-video';

import { openPlayers } from '@/testing/mocks/video';

export function listPlayingUris(): string[] {
  return [...openPlayers].map(({ source }) => source.uri);
}

export function emitPlayerEvent(eventName: string, payload?: object): void {
  act(() => openPlayers.forEach((player) => player.emit(eventName, payload)));
}

export function setPlayerStatus(status: VideoPlayerStatus): void {
  emitPlayerEvent('statusChange', { status });
}
