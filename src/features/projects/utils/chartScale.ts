import { addDays } from 'date-fns/addDays';

import { countDaysBetween, formatDate, parseCalendarDate, toCalendarDate } from '@/utils/dates';

const PLOT_INSETS = { top: 22, right: 8, bottom: 24, left: 30 };
const MAX_TICK_INTERVAL_COUNT = 4;
/** The room for a label such as `31 Dec`. A month name alone always fits. */
const LONG_LABEL_WIDTH = 80;
/** A shorter axis would repeat month names, so its ticks also name the day. */
const MIN_MONTH_AXIS_DAYS = 150;

export type ChartScale = ReturnType<typeof createChartScale>;

/** Maps calendar dates and percentages to pixels. The date axis spans all of `dates`. */
export function createChartScale(dates: string[], width: number, height: number) {
  const firstDate = dates.reduce((first, date) => (date < first ? date : first));
  const lastDate = dates.reduce((last, date) => (date > last ? date : last));
  const dayCount = Math.max(1, countDaysBetween(firstDate, lastDate));
  const left = PLOT_INSETS.left;
  const right = width - PLOT_INSETS.right;
  const bottom = height - PLOT_INSETS.bottom;

  return {
    left,
    right,
    bottom,
    top: PLOT_INSETS.top,
    ticks: listTicks(firstDate, lastDate, dayCount, right - left),
    getX: (date: string) => left + (countDaysBetween(firstDate, date) / dayCount) * (right - left),
    getY: (pct: number) => bottom - (pct / 100) * (bottom - PLOT_INSETS.top),
  };
}

function listTicks(firstDate: string, lastDate: string, dayCount: number, axisWidth: number) {
  const isOneYear = firstDate.slice(0, 4) === lastDate.slice(0, 4);
  const monthPattern = isOneYear ? 'MMM' : "MMM ''yy";
  const pattern = dayCount < MIN_MONTH_AXIS_DAYS ? 'd MMM' : monthPattern;
  const fittingCount =
    pattern === 'MMM' ? Infinity : Math.max(1, Math.floor(axisWidth / LONG_LABEL_WIDTH));
  const intervalCount = Math.min(MAX_TICK_INTERVAL_COUNT, fittingCount, dayCount);

  return Array.from({ length: intervalCount + 1 }, (_, index) => {
    const offsetDays = Math.round((dayCount * index) / intervalCount);
    const date = toCalendarDate(addDays(parseCalendarDate(firstDate), offsetDays));
    return { date, label: formatDate(date, pattern) };
  });
}

export function findNearestDate(dates: string[], scale: ChartScale, x: number): string {
  const getDistance = (date: string) => Math.abs(scale.getX(date) - x);
  return dates.reduce((nearest, date) =>
    getDistance(date) < getDistance(nearest) ? date : nearest,
  );
}
