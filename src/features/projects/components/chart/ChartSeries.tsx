import { Circle, G, Polygon, Polyline, type PolylineProps } from 'react-native-svg';

import type { ChartPoint } from '../../utils/chartReadings';
import type { ChartScale } from '../../utils/chartScale';

/** Each series has its own dash pattern, so that colour is never the only difference. */
export const lineStyles = {
  actual: { strokeWidth: 2.5 },
  planned: { strokeWidth: 2, strokeDasharray: '5 4' },
  original: { strokeWidth: 2, strokeDasharray: '0.1 5', strokeLinecap: 'round' },
} satisfies Record<string, PolylineProps>;

/** More dots than this would merge into a band on a phone. */
const MAX_DOT_COUNT = 30;

export type Series = {
  kind: keyof typeof lineStyles;
  label: string;
  color: string;
  points: ChartPoint[];
  /** Where the line rises from 0, when that is before its first point. */
  originDate?: string;
};

export function ChartSeries({ series, scale }: { series: Series; scale: ChartScale }) {
  const { kind, color, points, originDate } = series;
  const [firstPoint] = points;
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) return null;

  const origin = {
    date: originDate && originDate < firstPoint.date ? originDate : firstPoint.date,
    pct: 0,
  };
  const formatPoints = (chartPoints: ChartPoint[]) =>
    chartPoints.map(({ date, pct }) => `${scale.getX(date)},${scale.getY(pct)}`).join(' ');
  const isActual = kind === 'actual';
  const dots = points.length > MAX_DOT_COUNT ? [lastPoint] : points;

  return (
    <G>
      {isActual && (
        <Polygon
          points={formatPoints([origin, ...points, { date: lastPoint.date, pct: 0 }])}
          fill={color}
          fillOpacity={0.14}
        />
      )}
      <Polyline
        points={formatPoints([origin, ...points])}
        fill="none"
        stroke={color}
        strokeLinejoin="round"
        {...lineStyles[kind]}
      />
      {isActual &&
        dots.map(({ date, pct }) => (
          <Circle key={date} cx={scale.getX(date)} cy={scale.getY(pct)} r={3.5} fill={color} />
        ))}
    </G>
  );
}
