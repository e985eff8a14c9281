import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/Text';
import { useTheme } from '@/theme/useTheme';

import { pinStyles } from '../pinStyles';
import { CLUSTER_SIZE, type StatusSegment } from '../utils/clusters';

const STROKE_WIDTH = 5;
const CENTER = CLUSTER_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface ClusterRingProps {
  pinCount: number;
  segments: StatusSegment[];
}

export function ClusterRing({ pinCount, segments }: ClusterRingProps) {
  const { colors } = useTheme();
  return (
    <View collapsable={false} style={{ width: CLUSTER_SIZE, height: CLUSTER_SIZE }}>
      <Svg width={CLUSTER_SIZE} height={CLUSTER_SIZE}>
        <Circle cx={CENTER} cy={CENTER} r={RADIUS} fill={colors.bar} />
        {segments.map(({ status, start, length }) => (
          <Circle
            key={status}
            cx={CENTER}
            cy={CENTER}
            r={RADIUS}
            fill="none"
            stroke={pinStyles[status].color}
            strokeWidth={STROKE_WIDTH}
            strokeDasharray={[length * CIRCUMFERENCE, (1 - length) * CIRCUMFERENCE]}
            // A circle's stroke starts at 3 o'clock; a quarter turn moves it to 12.
            strokeDashoffset={(1.25 - start) * CIRCUMFERENCE}
          />
        ))}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Text
          allowFontScaling={false}
          variant={pinCount < 1000 ? 'caption' : 'small'}
          weight="bold"
        >
          {pinCount}
        </Text>
      </View>
    </View>
  );
}
