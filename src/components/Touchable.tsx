import { clsx } from 'clsx';
import type { Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';

export type TouchableProps = PressableProps & { ref?: Ref<View> };

/** A Pressable with the app's pressed and hover feedback. global.css draws the focus ring. */
export function Touchable({ className, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      className={clsx(
        'active:opacity-70',
        !props.disabled && 'web:hover:brightness-110 web:transition',
        className,
      )}
      {...props}
    />
  );
}
