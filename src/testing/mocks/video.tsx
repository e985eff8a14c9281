import { useEffect, useImperativeHandle, useState, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

type Listener = (payload?: object) => void;

function createPlayer(source: { uri: string }) {
  const listeners = new Map<string, Listener>();
  return {
    source,
    muted: false,
    play: jest.fn(),
    replaceAsync: jest.fn(async () => {}),
    enterFullscreen: jest.fn(),
    addListener(eventName: string, listener: Listener) {
      listeners.set(eventName, listener);
      return { remove: () => listeners.delete(eventName) };
    },
    emit: (eventName: string, payload?: object) => listeners.get(eventName)?.(payload),
  };
}

type Player = ReturnType<typeof createPlayer>;

/** The players that have been created and not yet released. */
export const openPlayers = new Set<Player>();

export function useVideoPlayer(source: { uri: string }, setUp: (player: Player) => void) {
  const [player] = useState(() => {
    const createdPlayer = createPlayer(source);
    setUp(createdPlayer);
    return createdPlayer;
  });
  useEffect(() => {
    openPlayers.add(player);
    return () => void openPlayers.delete(player);
  }, [player]);
  return player;
}

export function VideoView({
  player,
  ref,
  ...props
}: ViewProps & { player: Player; ref: Ref<object> }) {
  useImperativeHandle(ref, () => ({ enterFullscreen: player.enterFullscreen }));
  return <View testID="video-view" {...props} />;
}
