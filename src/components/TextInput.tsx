import { createContext, useContext, type ComponentType, type Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { fontFamilies } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

export type TextInputProps = NativeTextInputProps & { ref?: Ref<NativeTextInput> };

/** A bottom sheet follows the keyboard only for its own input component, which it sets here. */
export const TextInputComponentContext =
  createContext<ComponentType<TextInputProps>>(NativeTextInput);

/** Themed text entry with no frame. Forms use TextField. */
export function TextInput({ style, ...props }: TextInputProps) {
  const Input = useContext(TextInputComponentContext);
  const { colors } = useTheme();
  return (
    // eslint-disable-next-line react-hooks/static-components -- the context holds a module-level component
    <Input
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={2}
      style={[styles.input, { color: colors.foreground }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 12,
    fontFamily: fontFamilies.regular,
    // Safari zooms the page when an input under 16 px takes focus.
    fontSize: 16,
  },
});
