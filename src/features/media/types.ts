import type { Ref } from 'react';

import type { Schema } from '@/api/types';

export type Media = Schema<'MediaPublic'>;
export type MediaSource = Schema<'MediaSource'>;
export type MediaKind = Schema<'MediaKind'>;

export const MEDIA_SOURCES: MediaSource[] = ['ground', 'drone'];

export type PlaybackStatus = 'loading' | 'ready' | 'failed';

export type VideoSurfaceHandle = { enterFullscreen: () => void };

export type VideoSurfaceProps = {
  uri: string;
  label: string;
  /** An HLS stream, which plays muted and without controls. Its end counts as a failure. */
  isLive?: boolean;
  onStatusChange: (status: PlaybackStatus) => void;
  ref?: Ref<VideoSurfaceHandle>;
};
