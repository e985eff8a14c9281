import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      suffix={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="muted"
          label={t(isVisible ? 'form.hidePassword' : 'form.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
          className="-mr-3"
        />
      }
      {...props}
    />
  );
}
