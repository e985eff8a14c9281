import { View } from 'react-native';

import type { ColorName } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type PillProps = { label: string; color?: ColorName; icon?: IconName };

export function Pill({ label, color = 'muted', icon }: PillProps) {
  const { getTint } = useTheme();
  return (
    <View
      className="max-w-full flex-row items-center gap-1 self-start rounded-card px-2.5 py-1"
      style={{ backgroundColor: getTint(color) }}
    >
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="small" weight="bold" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
