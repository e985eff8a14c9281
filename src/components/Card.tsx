import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';

import { Touchable } from './Touchable';

type CardProps = ViewProps & { onPress?: () => void; isPadded?: boolean };

export function Card({ onPress, isPadded = true, className, ...props }: CardProps) {
  const cardClassName = clsx(
    'rounded-card bg-card',
    isPadded ? 'p-4' : 'overflow-hidden',
    className,
  );
  return onPress ? (
    <Touchable
      onPress={onPress}
      className={clsx(cardClassName, 'web:hover:ring-1 web:hover:ring-border')}
      {...props}
    />
  ) : (
    <View className={cardClassName} {...props} />
  );
}
