import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

type CheckboxRowProps = {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
};

export function CheckboxRow({ label, description, isChecked, onChange }: CheckboxRowProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className="mx-4 min-h-12 flex-row items-center gap-3 border-b border-border py-2.5"
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={24}
        color={isChecked ? 'accent-text' : 'muted'}
      />
      <View className="flex-1">
        <Text variant="label">{label}</Text>
        {description ? (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}
