import { clsx } from 'clsx';
import type { Ref } from 'react';
import {
  Platform,
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type View,
} from 'react-native';

import { useTheme } from '@/theme/useTheme';

export type TouchableProps = PressableProps & { ref?: Ref<View> };

const hoverClassNames = { dark: 'web:hover:brightness-110', light: 'web:hover:brightness-[0.98]' };

const SPACE_ACTIVATED_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

/** react-native-web activates only buttons with the space bar; ARIA expects it of these too. */
function getSpaceKeyProps({ role = 'button', disabled, onPress }: TouchableProps): object {
  if (Platform.OS !== 'web' || disabled || !SPACE_ACTIVATED_ROLES.includes(role)) return {};
  return {
    onKeyDown(event: GestureResponderEvent & { key: string }) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress?.(event);
    },
  };
}

/** A Pressable with the app's pressed and hover feedback. global.css draws the focus ring. */
export function Touchable({ className, ...props }: TouchableProps) {
  const { scheme } = useTheme();
  return (
    <Pressable
      role="button"
      className={clsx(
        'active:opacity-70',
        !props.disabled && ['web:transition', hoverClassNames[scheme]],
        className,
      )}
      {...getSpaceKeyProps(props)}
      {...props}
    />
  );
}
