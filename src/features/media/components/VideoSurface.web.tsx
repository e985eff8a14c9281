import { useEffect, useImperativeHandle, useRef } from 'react';

import type { VideoSurfaceProps } from '../types';

type VideoElement = HTMLVideoElement & { webkitEnterFullscreen?: () => void };

/** Loads hls.js for a browser that cannot play HLS itself. Returns a function that stops it. */
function attachHlsLibrary(video: HTMLVideoElement, uri: string, onFailure: () => void) {
  const loading = import('hls.js/light').then(({ default: Hls }) => {
    const hls = new Hls();
    hls.on(Hls.Events.ERROR, (_event, { fatal }) => fatal && onFailure());
    hls.loadSource(uri);
    hls.attachMedia(video);
    return hls;
  });
  const attachment = loading.catch(onFailure);
  return () => void attachment.then((hls) => hls?.destroy());
}

function attachSource(video: HTMLVideoElement, uri: string) {
  video.src = uri;
  return () => {
    // A detached element keeps downloading until its source is reset.
    video.removeAttribute('src');
    video.load();
  };
}

/** Plays `uri` over its parent's area for as long as it is mounted. */
export function VideoSurface({
  uri,
  label,
  isLive = false,
  onStatusChange,
  ref,
}: VideoSurfaceProps) {
  const videoRef = useRef<VideoElement>(null);

  useImperativeHandle(ref, () => ({
    enterFullscreen() {
      if (document.fullscreenEnabled) void videoRef.current?.requestFullscreen();
      else videoRef.current?.webkitEnterFullscreen?.(); // Safari on an iPhone.
    },
  }));

  useEffect(() => {
    const video = videoRef.current;
    if (!video) return;
    return isLive && !video.canPlayType('application/vnd.apple.mpegurl')
      ? attachHlsLibrary(video, uri, () => onStatusChange('failed'))
      : attachSource(video, uri);
  }, [uri, isLive, onStatusChange]);

  return (
    <video
      ref={videoRef}
      aria-label={label}
      autoPlay
      playsInline
      muted={isLive}
      controls={!isLive}
      // hls.js needs CORS. Requiring it always makes a test-play hold for every browser.
      crossOrigin={isLive ? 'anonymous' : undefined}
      onCanPlay={() => onStatusChange('ready')}
      onPlaying={() => onStatusChange('ready')}
      onWaiting={() => onStatusChange('loading')}
      onError={() => onStatusChange('failed')}
      onEnded={() => onStatusChange(isLive ? 'failed' : 'ready')}
      style={{ position: 'absolute', inset: 0, width: '100%', height: '100%' }}
    />
  );
}
