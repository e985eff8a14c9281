import { addDays } from 'date-fns/addDays';

import type { SchedulePoint } from '@/features/projects/types';
import { countDaysBetween, parseCalendarDate, toCalendarDate } from '@/utils/dates';

import { isSupportedDate } from './limits';

const S_CURVE_SEGMENT_COUNT = 12;
const PRESET_KINDS = ['linear', 's_curve'] as const;
export const SCHEDULE_KINDS = [...PRESET_KINDS, 'custom'] as const;

export type DateRange = { start_date: string; end_date: string };

/** A preset follows the dates. `points` counts only for a custom schedule, and is sorted by date. */
export type ScheduleDraft = { kind: (typeof SCHEDULE_KINDS)[number]; points: SchedulePoint[] };

export function isValidRange({ start_date: startDate, end_date: endDate }: DateRange): boolean {
  return isSupportedDate(startDate) && isSupportedDate(endDate) && startDate < endDate;
}

/** Sorts by date. Of several points on one date, the last one stays. */
export function normalizePoints(points: SchedulePoint[]): SchedulePoint[] {
  const pointsByDate = new Map(points.map((point) => [point.date, point]));
  return [...pointsByDate.values()].sort((first, second) => first.date.localeCompare(second.date));
}

/** The date at `fraction`, 0 to 1, of the range. */
function getDateAt(range: DateRange, fraction: number): string {
  const offsetDays = Math.round(countDaysBetween(range.start_date, range.end_date) * fraction);
  return toCalendarDate(addDays(parseCalendarDate(range.start_date), offsetDays));
}

function createSCurve(range: DateRange): SchedulePoint[] {
  const dayCount = countDaysBetween(range.start_date, range.end_date);
  const segmentCount = Math.min(S_CURVE_SEGMENT_COUNT, dayCount);
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const fraction = index / segmentCount;
    const smoothstep = fraction * fraction * (3 - 2 * fraction);
    return { date: getDateAt(range, fraction), planned_pct: Math.round(smoothstep * 1000) / 10 };
  });
}

/** The points to show and save. A preset has none until the dates are valid. */
export function resolvePoints({ kind, points }: ScheduleDraft, range: DateRange): SchedulePoint[] {
  if (kind === 'custom') return points;
  if (!isValidRange(range)) return [];
  if (kind === 's_curve') return createSCurve(range);
  return [
    { date: range.start_date, planned_pct: 0 },
    { date: range.end_date, planned_pct: 100 },
  ];
}

/** Recognises a saved preset, so that it keeps following the dates. */
export function toScheduleDraft(points: SchedulePoint[], range: DateRange): ScheduleDraft {
  const preset = PRESET_KINDS.map((kind) => ({ kind, points: [] })).find(
    (draft) => JSON.stringify(resolvePoints(draft, range)) === JSON.stringify(points),
  );
  return preset ?? { kind: 'custom', points };
}

/** Stretches or compresses a curve so that it lies in `range` and ends on its last day. */
export function fitPoints(points: SchedulePoint[], range: DateRange): SchedulePoint[] {
  const dates = points.map((point) => point.date);
  const [originDate = range.start_date] = [range.start_date, ...dates].sort();
  const dayCount = countDaysBetween(originDate, dates.at(-1) ?? originDate);
  return normalizePoints(
    points.map((point) => ({
      ...point,
      date: getDateAt(range, dayCount ? countDaysBetween(originDate, point.date) / dayCount : 1),
    })),
  );
}

/** The first rule that sorted `points` break, and the index of the point that breaks it. */
export function findScheduleViolation(points: SchedulePoint[], range: DateRange) {
  const outsideIndex = points.findIndex(
    ({ date }) => date < range.start_date || date > range.end_date,
  );
  if (outsideIndex >= 0) return { code: 'schedule_outside_dates', index: outsideIndex } as const;

  const fallingIndex = points.findIndex(
    (point, index) => point.planned_pct < (points[index - 1]?.planned_pct ?? 0),
  );
  if (fallingIndex >= 0) return { code: 'schedule_pct_falls', index: fallingIndex } as const;

  const lastPoint = points.at(-1);
  if (lastPoint?.date === range.end_date && lastPoint.planned_pct === 100) return undefined;
  return { code: 'schedule_incomplete', index: points.length - 1 } as const;
}
