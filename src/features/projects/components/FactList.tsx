import { clsx } from 'clsx';
import { View } from 'react-native';

import { Text } from '@/components/Text';

type Fact = { label: string; value: string | null | undefined };

/** Rows of a label and its value. A fact with no value is left out. */
export function FactList({ facts }: { facts: Fact[] }) {
  return (
    <View className="-my-2.5">
      {facts
        .filter((fact) => fact.value)
        .map(({ label, value }, index) => (
          <View
            key={label}
            accessible
            className={clsx(
              'flex-row flex-wrap justify-between gap-x-4 py-2.5',
              index > 0 && 'border-t border-border',
            )}
          >
            <Text color="muted">{label}</Text>
            <Text variant="label" className="max-w-full">
              {value}
            </Text>
          </View>
        ))}
    </View>
  );
}
