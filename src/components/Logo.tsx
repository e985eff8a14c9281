import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme/useTheme';

/** The Tilik mark: a map pin with an S-curve through it. */
export function Logo({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path
        d="M24 2C14 2 6 9.8 6 19.5 6 31 18 41 24 46c6-5 18-15 18-26.5C42 9.8 34 2 24 2Z"
        fill={colors.accent}
      />
      <Path
        d="M13.5 26c11 0 10-13 21-13"
        fill="none"
        stroke={colors['on-accent']}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
