import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoSource } from 'expo-video';
import { useEffect, useImperativeHandle, useMemo, useRef } from 'react';
import { AppState, StyleSheet } from 'react-native';

import type { VideoSurfaceProps } from '../types';

const playbackStatuses = { loading: 'loading', readyToPlay: 'ready', error: 'failed' } as const;

/** Plays `uri` over its parent's area for as long as it is mounted. */
export function VideoSurface({
  uri,
  label,
  isLive = false,
  onStatusChange,
  ref,
}: VideoSurfaceProps) {
  const viewRef = useRef<VideoView>(null);
  const source = useMemo<VideoSource>(
    () => ({ uri, contentType: isLive ? 'hls' : 'progressive' }),
    [uri, isLive],
  );
  const player = useVideoPlayer(source, (createdPlayer) => {
    createdPlayer.muted = isLive;
    createdPlayer.play();
  });

  useImperativeHandle(ref, () => ({
    enterFullscreen: () => void viewRef.current?.enterFullscreen(),
  }));
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status !== 'idle') onStatusChange(playbackStatuses[status]);
  });
  useEventListener(player, 'playToEnd', () => onStatusChange(isLive ? 'failed' : 'ready'));

  // The player pauses in the background, and its position has left the live window by the return.
  useEffect(() => {
    if (!isLive) return;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      player
        .replaceAsync(source)
        .then(() => player.play())
        .catch(() => onStatusChange('failed'));
    });
    return () => subscription.remove();
  }, [isLive, player, source, onStatusChange]);

  return (
    <VideoView
      ref={viewRef}
      player={player}
      aria-label={label}
      nativeControls={!isLive}
      fullscreenOptions={{ enable: true, orientation: isLive ? 'landscape' : 'default' }}
      // Android's default surface ignores rounded corners and the pager's transforms.
      surfaceType="textureView"
      style={StyleSheet.absoluteFill}
    />
  );
}
