import { useState } from 'react';
import { View, type ViewProps } from 'react-native';

export function useVideoPlayer() {
  const [player] = useState(() => ({
    status: 'loading',
    play: jest.fn(),
    pause: jest.fn(),
    replaceAsync: jest.fn(async () => {}),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  }));
  return player;
}

export function VideoView(props: ViewProps) {
  return <View testID="video-view" {...props} />;
}
