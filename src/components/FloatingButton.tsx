import { clsx } from 'clsx';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

type FloatingButtonProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Shows the label beside the icon. */
  isExtended?: boolean;
};

export function FloatingButton({
  label,
  onPress,
  icon = 'add',
  isExtended = false,
}: FloatingButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={{ boxShadow: '0 4px 12px rgba(0, 0, 0, 0.35)' }}
      className={clsx(
        'absolute bottom-4 right-4 min-h-14 min-w-14 flex-row items-center justify-center gap-1.5 rounded-full bg-accent',
        isExtended && 'pl-4 pr-5',
      )}
    >
      <Icon name={icon} size={isExtended ? 24 : 28} color="on-accent" />
      {isExtended && (
        <Text variant="cardTitle" color="on-accent" maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}
