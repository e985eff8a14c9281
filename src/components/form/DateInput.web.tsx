import { useState } from 'react';

import { fontFamilies } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { InputFrame } from '../InputFrame';
import type { DateInputProps } from './types';

export function DateInput({
  label,
  value,
  onChange,
  minimumDate,
  maximumDate,
  isInvalid,
}: DateInputProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame isFocused={isFocused} isInvalid={isInvalid}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={isInvalid}
        value={value}
        min={minimumDate}
        // With no maximum, the browser accepts six-digit years.
        max={maximumDate || '9999-12-31'}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className="h-[46px] min-w-0 flex-1 border-0 bg-transparent p-0"
        style={{
          color: value ? colors.foreground : colors.muted,
          fontFamily: fontFamilies.regular,
          fontSize: 16,
        }}
      />
    </InputFrame>
  );
}
