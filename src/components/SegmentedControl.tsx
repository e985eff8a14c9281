import { clsx } from 'clsx';
import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Option } from './types';

type SegmentedControlProps<Value> = {
  /** Read by screen readers. */
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-control border border-border bg-background p-0.5"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-11 grow items-center justify-center rounded-[10px] px-3',
              isSelected ? 'bg-foreground' : 'bg-transparent',
            )}
          >
            <Text
              variant="caption"
              weight="semibold"
              color={isSelected ? 'background' : 'foreground'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
