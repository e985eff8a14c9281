import { StatusBar } from 'expo-status-bar';
import { lazy, Suspense, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';

import { useArrowKeys } from '../../hooks/useArrowKeys';
import { DarkSurface } from '../DarkSurface';
import type { PagerProps } from './types';

// The only import of the pager, which keeps its gesture libraries out of the first download.
const Pager = lazy(async () => ({ default: (await import('./Pager')).Pager }));

type GalleryProps = PropsWithChildren<PagerProps & { action?: ReactNode }>;

/** The full-screen frame of a viewer. Children go under the picture. */
export function Gallery({ action, children, ...pagerProps }: GalleryProps) {
  const { pages, index, onIndexChange, onClose } = pagerProps;
  const { t } = useTranslation(['media', 'common']);
  const insets = useSafeAreaInsets();

  function moveBy(step: number) {
    if (pages[index + step]) onIndexChange(index + step);
  }
  useArrowKeys(moveBy);

  return (
    <DarkSurface
      className="flex-1"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <StatusBar style="light" />
      <View className="min-h-14 flex-row items-center px-1.5">
        <IconButton icon="close" label={t('common:actions.close')} onPress={() => onClose()} />
        <View className="flex-1 flex-row items-center justify-center">
          {pages.length > 1 && (
            <>
              <IconButton
                icon="chevron-back"
                label={t('viewer.previous')}
                disabled={index === 0}
                onPress={() => moveBy(-1)}
              />
              <Text variant="label" aria-live="polite" maxFontSizeMultiplier={1.4} className="px-1">
                {t('viewer.position', { position: index + 1, total: pages.length })}
              </Text>
              <IconButton
                icon="chevron-forward"
                label={t('viewer.next')}
                disabled={index === pages.length - 1}
                onPress={() => moveBy(1)}
              />
            </>
          )}
        </View>
        <View className="w-11">{action}</View>
      </View>
      <View className="flex-1">
        <Suspense>
          <Pager {...pagerProps} />
        </Suspense>
      </View>
      {children}
    </DarkSurface>
  );
}
