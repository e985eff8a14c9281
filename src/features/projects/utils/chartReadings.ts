import type { ProjectDetail, SchedulePoint } from '../types';

export type ChartPoint = { date: string; pct: number };

/** What the chart states about one date. A schedule point has no actual value. */
export type ChartReading = { date: string; plannedPct: number; actualPct?: number };

export function toChartPoints(schedule: SchedulePoint[]): ChartPoint[] {
  return schedule.map((point) => ({ date: point.date, pct: point.planned_pct }));
}

function sortByDate<Item extends { date: string }>(items: Iterable<Item>): Item[] {
  return [...items].sort((first, second) => first.date.localeCompare(second.date));
}

/** One reading a date, oldest first. Of several updates on a date, the current one counts. */
export function listChartReadings(project: ProjectDetail): ChartReading[] {
  const readings: ChartReading[] = [
    ...project.schedule.map((point) => ({ date: point.date, plannedPct: point.planned_pct })),
    ...[...project.updates].reverse().map((update) => ({
      date: update.date,
      plannedPct: update.planned_pct,
      actualPct: update.actual_pct,
    })),
  ];
  return sortByDate(new Map(readings.map((reading) => [reading.date, reading])).values());
}

export function listActualPoints(readings: ChartReading[]): ChartPoint[] {
  return readings.flatMap(({ date, actualPct }) =>
    actualPct === undefined ? [] : [{ date, pct: actualPct }],
  );
}

/** The updates, then the plan's later points. A point between updates has no actual to compare. */
export function listSelectableDates(readings: ChartReading[]): string[] {
  const updateDates = listActualPoints(readings).map(({ date }) => date);
  const lastUpdateDate = updateDates.at(-1) ?? '';
  const laterDates = readings.map(({ date }) => date).filter((date) => date > lastUpdateDate);
  return [...updateDates, ...laterDates];
}
