import { clsx } from 'clsx';
import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useIsDesktop } from '@/theme/useIsDesktop';

export function FormSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="gap-4 pb-3">
      <View className="flex-row items-center gap-3">
        <Text role="heading" variant="heading" className="shrink">
          {title}
        </Text>
        <View className="h-px flex-1 bg-border" />
      </View>
      {children}
    </View>
  );
}

/** Puts short fields side by side on desktop. */
export function FieldRow({ children }: PropsWithChildren) {
  const isDesktop = useIsDesktop();
  return (
    <View className={clsx('gap-4', isDesktop && 'flex-row')}>
      {Children.map(children, (child) => (
        <View className={clsx(isDesktop && 'flex-1')}>{child}</View>
      ))}
    </View>
  );
}
