import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputFrame } from './InputFrame';
import { TextInput, type TextInputProps } from './TextInput';

type SearchBarProps = TextInputProps & {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
};

export function SearchBar({ className, onFocus, onBlur, ...props }: SearchBarProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame isFocused={isFocused} className={className}>
      <Icon name="search" size={18} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('actions.clearSearch')}
          onPress={() => props.onChangeText('')}
          className="-mr-3"
        />
      )}
    </InputFrame>
  );
}
