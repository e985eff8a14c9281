import { Pressable } from 'react-native';

/** Dims the screen behind a dialog. Keyboards and screen readers use the dialog's own buttons. */
export function Backdrop({ onPress }: { onPress: () => void }) {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      className="absolute inset-0 bg-black/60 web:cursor-default web:outline-none"
    />
  );
}
