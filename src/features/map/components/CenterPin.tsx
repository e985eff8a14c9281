import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { useTheme } from '@/theme/useTheme';

/** Covers a map, and draws a pin whose tip is the map's centre. */
export function CenterPin({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 items-center justify-center">
      <Svg width={size} height={size * 2} viewBox="0 0 32 64">
        <Ellipse cx={16} cy={32} rx={5} ry={2} fill="#000000" opacity={0.3} />
        <Path d="M16 32C12 25 5 19 5 12a11 11 0 0 1 22 0c0 7-7 13-11 20Z" fill={colors.accent} />
        <Circle cx={16} cy={12} r={4} fill={colors['on-accent']} />
      </Svg>
    </View>
  );
}
