import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { PhotoPage } from './PhotoPage';
import type { PagerProps } from './types';
import { usePagerGestures, type FrameSize, type PagerMotion } from './usePagerGestures';
import { VideoPage } from './VideoPage';

const PAGE_GAP = 16;

type PageFrameProps = PropsWithChildren<{
  pageIndex: number;
  isCurrent: boolean;
  width: number;
  motion: PagerMotion;
}>;

function PageFrame({ pageIndex, isCurrent, width, motion, children }: PageFrameProps) {
  const { position, scale, offsetX, offsetY } = motion;
  const animatedStyle = useAnimatedStyle(() => {
    const left = (pageIndex - position.get()) * (width + PAGE_GAP);
    return {
      transform: [
        { translateX: left + (isCurrent ? offsetX.get() : 0) },
        { translateY: isCurrent ? offsetY.get() : 0 },
        { scale: isCurrent ? scale.get() : 1 },
      ],
    };
  });
  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

/** Mounts the current page and its two neighbours only. */
export function Pager(props: PagerProps) {
  const { pages, index } = props;
  const windowSize = useWindowDimensions();
  const [frameSize, setFrameSize] = useState<FrameSize>(windowSize);
  const { gesture, motion } = usePagerGestures(props, frameSize);

  return (
    <GestureHandlerRootView style={styles.frame}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={styles.frame}
          onLayout={({ nativeEvent }) => setFrameSize(nativeEvent.layout)}
        >
          {pages.map((page, pageIndex) => {
            if (Math.abs(pageIndex - index) > 1) return null;
            const isCurrent = pageIndex === index;
            const Page = page.kind === 'photo' ? PhotoPage : VideoPage;
            return (
              <PageFrame
                key={page.key}
                width={frameSize.width}
                {...{ pageIndex, isCurrent, motion }}
              >
                <Page page={page} isCurrent={isCurrent} />
              </PageFrame>
            );
          })}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
