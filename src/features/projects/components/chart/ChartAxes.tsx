import { G, Line, Text as SvgText, type TextProps } from 'react-native-svg';

import { fontFamilies } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import type { ChartScale } from '../../utils/chartScale';

const GRID_PCTS = [0, 50, 100];

export function ChartLabel(props: TextProps) {
  const { colors } = useTheme();
  return <SvgText fontFamily={fontFamilies.regular} fontSize={12} fill={colors.muted} {...props} />;
}

export function ChartAxes({ scale }: { scale: ChartScale }) {
  const { colors } = useTheme();
  return (
    <G>
      {GRID_PCTS.map((pct) => (
        <G key={pct}>
          <Line
            x1={scale.left}
            x2={scale.right}
            y1={scale.getY(pct)}
            y2={scale.getY(pct)}
            stroke={colors.border}
          />
          <ChartLabel x={scale.left - 7} y={scale.getY(pct) + 4} textAnchor="end">
            {pct}
          </ChartLabel>
        </G>
      ))}
      {scale.ticks.map(({ date, label }, index) => (
        <ChartLabel
          key={date}
          x={scale.getX(date)}
          y={scale.bottom + 19}
          textAnchor={index === scale.ticks.length - 1 ? 'end' : 'middle'}
        >
          {label}
        </ChartLabel>
      ))}
    </G>
  );
}
