import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

const icons = {
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

type ChoiceRowProps = {
  role: keyof typeof icons;
  label: string;
  description?: string;
  isChecked: boolean;
  className?: string;
  onPress: () => void;
};

export function ChoiceRow({
  role,
  label,
  description,
  isChecked,
  className,
  onPress,
}: ChoiceRowProps) {
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      className={clsx('min-h-11 flex-row items-center gap-3 py-2.5', className)}
    >
      <Icon
        name={icons[role][isChecked ? 'checked' : 'unchecked']}
        size={22}
        color={isChecked ? 'accent-text' : 'muted'}
      />
      <View className="flex-1">
        <Text variant={description ? 'label' : 'body'}>{label}</Text>
        {description ? (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}
