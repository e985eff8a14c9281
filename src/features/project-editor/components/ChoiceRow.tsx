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
  isChecked: boolean;
  onPress: () => void;
};

export function ChoiceRow({ role, label, isChecked, onPress }: ChoiceRowProps) {
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-3 py-2"
    >
      <Icon
        name={icons[role][isChecked ? 'checked' : 'unchecked']}
        size={22}
        color={isChecked ? 'accent-text' : 'muted'}
      />
      <Text className="flex-1">{label}</Text>
    </Touchable>
  );
}
