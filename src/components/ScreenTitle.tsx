import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** A tab's large title, with its own side gutters and an optional action at the right. */
export function ScreenTitle({ title, action }: { title: string; action?: ReactNode }) {
  return (
    <View className="min-h-[60px] flex-row flex-wrap content-center items-center justify-between gap-x-3 px-4 pb-1.5 pt-2.5">
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      {action}
    </View>
  );
}
