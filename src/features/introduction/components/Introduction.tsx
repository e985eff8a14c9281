import { clsx } from 'clsx';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';

import { Slide, SLIDE_NAMES } from './Slide';

export function Introduction({ onFinish }: { onFinish: () => void }) {
  const { t } = useTranslation('introduction');
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const pagerRef = useRef<ScrollView>(null);
  const [slideIndex, setSlideIndex] = useState(0);
  const isLastSlide = slideIndex === SLIDE_NAMES.length - 1;

  function showNextSlide() {
    pagerRef.current?.scrollTo({ x: (slideIndex + 1) * width });
    setSlideIndex(slideIndex + 1);
  }

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <View className="min-h-14 flex-row items-center gap-2.5 px-4">
        <Logo size={28} />
        <Text variant="heading" weight="extrabold" className="flex-1">
          Tilik
        </Text>
        {!isLastSlide && <Button variant="text" label={t('skip')} onPress={onFinish} />}
      </View>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        onMomentumScrollEnd={({ nativeEvent }) =>
          setSlideIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {SLIDE_NAMES.map((name, index) => (
          <View key={name} aria-hidden={index !== slideIndex} style={{ width }}>
            <Slide name={name} />
          </View>
        ))}
      </ScrollView>
      <View className="w-full max-w-form gap-6 self-center p-4">
        <View
          accessible
          aria-label={t('position', { number: slideIndex + 1, total: SLIDE_NAMES.length })}
          className="flex-row justify-center gap-2"
        >
          {SLIDE_NAMES.map((name, index) => (
            <View
              key={name}
              className={clsx(
                'h-2 rounded-full',
                index === slideIndex ? 'w-6 bg-accent' : 'w-2 bg-border',
              )}
            />
          ))}
        </View>
        <Button
          label={t(isLastSlide ? 'start' : 'next')}
          onPress={isLastSlide ? onFinish : showNextSlide}
        />
      </View>
    </View>
  );
}
