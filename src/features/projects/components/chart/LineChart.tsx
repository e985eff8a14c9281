import { useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Text } from '@/components/Text';

import { createChartScale, findNearestDate } from '../../utils/chartScale';
import { ChartAxes } from './ChartAxes';
import { ChartCursor, type Cursor } from './ChartCursor';
import { ChartSeries, lineStyles, type Series } from './ChartSeries';

/** Used until the first layout. */
const DEFAULT_WIDTH = 300;

type LineChartProps = {
  /** Read by screen readers. */
  label: string;
  /** The first series is drawn on top. At least one must have a point. */
  series: Series[];
  height: number;
  cursor?: Cursor;
  /** A touch or drag reports the nearest of `dates`. The date axis includes them all. */
  selection?: { dates: string[]; onSelect: (date: string) => void };
};

/** Percentages over calendar dates. */
export function LineChart({ label, series, height, cursor, selection }: LineChartProps) {
  const [width, setWidth] = useState(DEFAULT_WIDTH);
  const dates = series.flatMap(({ points, originDate }) => [
    ...points.map((point) => point.date),
    ...(originDate ? [originDate] : []),
  ]);
  const scale = createChartScale([...dates, ...(selection?.dates ?? [])], width, height);

  function selectDate({ nativeEvent }: GestureResponderEvent) {
    selection?.onSelect(findNearestDate(selection.dates, scale, nativeEvent.locationX));
  }

  return (
    <View className="gap-2">
      <View
        accessible
        role="img"
        aria-label={label}
        className="select-none"
        // With no child as the touch target, locationX is relative to this view.
        style={{ height, pointerEvents: 'box-only' }}
        // A screen that is hidden in the browser's stack reports a width of 0.
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        onStartShouldSetResponder={() => selection !== undefined}
        onResponderMove={selectDate}
        onResponderRelease={selectDate}
      >
        <View className="absolute inset-0 overflow-hidden">
          <Svg width={width} height={height}>
            <ChartAxes scale={scale} />
            {[...series].reverse().map((item) => (
              <ChartSeries key={item.kind} series={item} scale={scale} />
            ))}
            {cursor && <ChartCursor cursor={cursor} scale={scale} />}
          </Svg>
        </View>
      </View>
      {series.length > 1 && <ChartLegend series={series} />}
    </View>
  );
}

function ChartLegend({ series }: { series: Series[] }) {
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-4 gap-y-1">
      {series.map(({ kind, label, color }) => (
        <View key={kind} className="flex-row items-center gap-1.5">
          <Svg width={16} height={4}>
            <Line x1={1} x2={15} y1={2} y2={2} stroke={color} {...lineStyles[kind]} />
          </Svg>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
