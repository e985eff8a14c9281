import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';

import type { ColorName } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName | 'white' };

/** Decorative: the control or text beside it carries the screen-reader label. */
export const Icon = memo(function Icon({ name, size = 20, color = 'foreground' }: IconProps) {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color === 'white' ? color : colors[color]}
    />
  );
});
