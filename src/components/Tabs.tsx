import { clsx } from 'clsx';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Option } from './types';

/** Keeps part of the previous tab in view, to show that the row scrolls. */
const SCROLL_MARGIN = 96;

type TabsProps<Value> = {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function Tabs<Value extends string>({ options, value, onChange }: TabsProps<Value>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const [tabOffsets, setTabOffsets] = useState<Partial<Record<Value, number>>>({});
  const selectedOffset = tabOffsets[value] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset]);

  return (
    <View className="border-b border-border bg-background">
      <ScrollView ref={scrollViewRef} horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" className="flex-row px-2">
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={option.value}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(option.value)}
                onLayout={({ nativeEvent: { layout } }) =>
                  setTabOffsets((offsets) => ({ ...offsets, [option.value]: layout.x }))
                }
                className="px-2"
              >
                <View
                  className={clsx(
                    'min-h-11 justify-center border-b-2',
                    isSelected ? 'border-accent-text' : 'border-transparent',
                  )}
                >
                  <Text variant="label" color={isSelected ? 'accent-text' : 'muted'}>
                    {option.label}
                  </Text>
                </View>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
