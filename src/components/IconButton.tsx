import { clsx } from 'clsx';
import type { ComponentProps } from 'react';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const variants = {
  plain: 'h-11 w-11 rounded-full web:hover:bg-foreground/10',
  outlined: 'h-12 w-12 rounded-control border border-border bg-card',
  round: 'h-12 w-12 rounded-full border border-border bg-card',
};

type IconButtonProps = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: keyof typeof variants;
  color?: ComponentProps<typeof Icon>['color'];
  badgeCount?: number;
};

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  badgeCount = 0,
  className,
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      className={clsx(
        'items-center justify-center',
        variants[variant],
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      <Icon name={icon} size={22} color={color} />
      <CountBadge count={badgeCount} className="absolute -right-1 -top-1" />
    </Touchable>
  );
}
