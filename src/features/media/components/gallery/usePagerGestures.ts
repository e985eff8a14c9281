import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PagerProps } from './types';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const DRAG_SLOP = 10;
const CLOSE_DISTANCE = 140;
/** A flick counts as if it continued for this long. */
const FLICK_SECONDS = 0.2;
/** The strip at the bottom of a video that is left to its seek bar. */
const VIDEO_CONTROLS_HEIGHT = 110;
const TIMING = { duration: 220 };

export type FrameSize = { width: number; height: number };

/** Swipe to turn the page or close, pinch or double-tap to zoom, and drag to pan when zoomed. */
export function usePagerGestures(
  { pages, index, onIndexChange, onClose }: PagerProps,
  { width, height }: FrameSize,
) {
  /** The scroll position, in pages. */
  const position = useSharedValue(index);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const dragMode = useSharedValue<'turn' | 'close' | 'pan'>('turn');
  const lastIndex = pages.length - 1;
  const isPhoto = pages[index]?.kind === 'photo';

  useEffect(() => {
    position.set(withTiming(index, TIMING));
    scale.set(1);
    offsetX.set(0);
    offsetY.set(0);
  }, [index, position, scale, offsetX, offsetY]);

  function clampOffset(offset: number, frameLength: number, zoom: number) {
    'worklet';
    const maxOffset = (frameLength * (zoom - 1)) / 2;
    return clamp(offset, -maxOffset, maxOffset);
  }

  const drag = Gesture.Pan()
    .withTestId('gallery-drag')
    .minDistance(DRAG_SLOP)
    .averageTouches(true)
    .hitSlop({ bottom: isPhoto ? 0 : -VIDEO_CONTROLS_HEIGHT })
    .onStart(({ velocityX, velocityY }) => {
      dragMode.set(velocityY > Math.abs(velocityX) ? 'close' : 'turn');
    })
    .onChange(({ changeX, changeY, translationX, translationY, numberOfPointers }) => {
      if (scale.get() > 1 || numberOfPointers > 1) dragMode.set('pan');
      if (dragMode.get() === 'pan') {
        offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
        offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
      } else if (dragMode.get() === 'close') offsetY.set(Math.max(0, translationY));
      else position.set(clamp(index - translationX / width, -0.1, lastIndex + 0.1));
    })
    .onEnd(({ translationX, translationY, velocityX }, isCompleted) => {
      let nextIndex = index;
      if (dragMode.get() === 'close') {
        if (isCompleted && translationY > CLOSE_DISTANCE) scheduleOnRN(onClose);
        else offsetY.set(withTiming(0, TIMING));
      } else if (isCompleted && dragMode.get() === 'turn') {
        const distance = translationX + velocityX * FLICK_SECONDS;
        if (Math.abs(distance) > width / 4)
          nextIndex = clamp(index - Math.sign(distance), 0, lastIndex);
      }
      position.set(withTiming(nextIndex, TIMING));
      if (nextIndex !== index) scheduleOnRN(onIndexChange, nextIndex);
    });

  const pinch = Gesture.Pinch()
    .withTestId('gallery-pinch')
    .enabled(isPhoto)
    .onChange(({ scaleChange, focalX, focalY }) => {
      const zoom = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const ratio = zoom / scale.get();
      // The point between the fingers stays where it is.
      const x = offsetX.get() * ratio + (focalX - width / 2) * (1 - ratio);
      const y = offsetY.get() * ratio + (focalY - height / 2) * (1 - ratio);
      offsetX.set(clampOffset(x, width, zoom));
      offsetY.set(clampOffset(y, height, zoom));
      scale.set(zoom);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(3 * DRAG_SLOP)
    .enabled(isPhoto)
    .onEnd(({ x, y }) => {
      const zoom = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      offsetX.set(withTiming((x - width / 2) * (1 - zoom), TIMING));
      offsetY.set(withTiming((y - height / 2) * (1 - zoom), TIMING));
      scale.set(withTiming(zoom, TIMING));
    });

  const gesture = Gesture.Simultaneous(drag, pinch, doubleTap);
  return { gesture, motion: { position, scale, offsetX, offsetY } };
}

export type PagerMotion = ReturnType<typeof usePagerGestures>['motion'];
