import { Circle, G, Line } from 'react-native-svg';

import { fontFamilies } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import type { ChartReading } from '../../utils/chartReadings';
import type { ChartScale } from '../../utils/chartScale';
import { ChartLabel } from './ChartAxes';

/** Half the width of the longest label, which must stay inside the chart. */
const LABEL_MARGIN = 38;

export type Cursor = ChartReading & { label: string; actualColor: string };

export function ChartCursor({ cursor, scale }: { cursor: Cursor; scale: ChartScale }) {
  const { colors } = useTheme();
  const x = scale.getX(cursor.date);
  return (
    <G>
      <Line x1={x} x2={x} y1={scale.top - 4} y2={scale.bottom} stroke={colors.muted} />
      <ChartLabel
        x={Math.min(Math.max(x, LABEL_MARGIN), scale.right - LABEL_MARGIN + 6)}
        y={scale.top - 10}
        textAnchor="middle"
        fontFamily={fontFamilies.semibold}
        fill={colors.foreground}
      >
        {cursor.label}
      </ChartLabel>
      <Circle
        cx={x}
        cy={scale.getY(cursor.plannedPct)}
        r={4}
        fill={colors.card}
        stroke={colors.muted}
        strokeWidth={2}
      />
      {cursor.actualPct !== undefined && (
        <Circle
          cx={x}
          cy={scale.getY(cursor.actualPct)}
          r={5.5}
          fill={cursor.actualColor}
          stroke={colors.card}
          strokeWidth={2}
        />
      )}
    </G>
  );
}
