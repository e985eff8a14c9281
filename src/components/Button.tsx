import { clsx } from 'clsx';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const variants = {
  primary: { className: 'min-h-12 bg-accent px-5', color: 'on-accent' },
  secondary: {
    className: 'min-h-12 border border-border bg-card px-5 web:hover:border-muted',
    color: 'foreground',
  },
  danger: { className: 'min-h-12 border border-danger/40 bg-danger/10 px-5', color: 'danger' },
  text: { className: 'min-h-11 px-1', color: 'accent-text' },
} as const;

export type ButtonProps = Omit<TouchableProps, 'children'> & {
  label: string;
  variant?: keyof typeof variants;
  icon?: IconName;
  isLoading?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  icon,
  isLoading = false,
  disabled,
  className,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const { color, className: variantClassName } = variants[variant];
  const isText = variant === 'text';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={clsx(
        'flex-row items-center justify-center rounded-control py-2',
        isText ? 'gap-1.5' : 'gap-2',
        variantClassName,
        disabled && 'opacity-50',
        className,
      )}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={isText ? 17 : 20} color={color} />
      )}
      <Text variant={isText ? 'label' : 'cardTitle'} color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
