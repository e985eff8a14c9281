import { Platform, type TextStyle } from 'react-native';

import { TextInput, type TextInputProps } from '@/components/TextInput';

const style = { maxHeight: 132, lineHeight: 22 };
// A phone's input grows by itself; a textarea needs this CSS.
const webProps = { rows: 1, style: { ...style, fieldSizing: 'content' } as TextStyle };

/** Grows with its text up to about five lines, and then scrolls. */
export function GrowingTextInput(props: TextInputProps) {
  return <TextInput multiline style={style} {...(Platform.OS === 'web' && webProps)} {...props} />;
}
