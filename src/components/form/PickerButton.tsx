import { Keyboard } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { InputFrame } from '../InputFrame';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type PickerButtonProps = {
  label: string;
  valueText: string | undefined;
  placeholder: string;
  icon: IconName;
  isInvalid?: boolean;
  onPress: () => void;
};

/** Looks like an input, and opens a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon,
  isInvalid,
  onPress,
}: PickerButtonProps) {
  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      aria-label={label}
      accessibilityValue={{ text: valueText ?? placeholder }}
      onPress={openPicker}
    >
      <InputFrame isInvalid={isInvalid}>
        <Text color={valueText ? 'foreground' : 'muted'} className="flex-1 py-3">
          {valueText ?? placeholder}
        </Text>
        <Icon name={icon} size={18} color="muted" />
      </InputFrame>
    </Touchable>
  );
}
