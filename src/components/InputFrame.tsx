import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';

type InputFrameProps = ViewProps & { isFocused?: boolean; isInvalid?: boolean };

export function InputFrame({ isFocused, isInvalid, className, ...props }: InputFrameProps) {
  const validBorderClassName = isFocused
    ? 'border-accent-text'
    : 'border-border web:hover:border-muted';
  return (
    <View
      className={clsx(
        'min-h-12 flex-row items-center gap-2 rounded-control border bg-card px-3.5',
        isInvalid ? 'border-danger' : validBorderClassName,
        className,
      )}
      {...props}
    />
  );
}
