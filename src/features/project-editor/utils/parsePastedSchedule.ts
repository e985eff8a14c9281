import { enUS } from 'date-fns/locale/en-US';
import { id } from 'date-fns/locale/id';
import { parse } from 'date-fns/parse';

import type { SchedulePoint } from '@/features/projects/types';
import type { ErrorCode } from '@/i18n/errorMessages';
import { toCalendarDate } from '@/utils/dates';

import { isSupportedYear, MAX_SCHEDULE_POINTS } from './limits';
import { normalizePoints } from './schedule';

const DATE_PATTERNS = ['d M yyyy', 'd M yy', 'd MMMM yyyy', 'd MMMM yy', 'yyyy M d'];
/** Makes a two-digit year fall in 1990 to 2089. */
const CENTURY_REFERENCE = new Date(2040, 0, 1);

/** `limit` is the row number, from 1, or the limit that was exceeded. */
type PasteError = { code: ErrorCode; limit?: number };

function parseDateCell(cell: string): string | undefined {
  // Excel shortens Agustus to Agu or Ags, and date-fns knows only Agt.
  const text = cell.replace(/[\s/.-]+/g, ' ').replace(/\bag[us]\b/i, 'Agt');
  for (const pattern of DATE_PATTERNS) {
    for (const locale of [id, enUS]) {
      const date = parse(text, pattern, CENTURY_REFERENCE, { locale });
      if (isSupportedYear(date.getFullYear())) return toCalendarDate(date);
    }
  }
  return undefined;
}

/** Spreadsheets keep more decimals than the server's two, so the value is rounded. */
function parsePercentCell(cell: string): number | undefined {
  const digits = /^(\d+(?:[.,]\d+)?)\s*%?$/.exec(cell)?.[1];
  if (digits === undefined) return undefined;
  // Shifting the decimal point in the text avoids the binary error of multiplying by 100.
  const pct = Math.round(Number(`${digits.replace(',', '.')}e2`)) / 100;
  return pct <= 100 ? pct : undefined;
}

/** A spreadsheet puts a tab between cells. Typed rows may use a semicolon or a space. */
function splitCells(row: string): string[] {
  const separator = /[\t;]/.test(row) ? /[\t;]/ : /\s(?=[\d.,]+\s?%?$)/;
  return row
    .trim()
    .split(separator)
    .map((cell) => cell.trim())
    .filter(Boolean);
}

/** Reads rows of a day-first date and a cumulative percentage. It skips blank and header rows. */
export function parsePastedSchedule(
  text: string,
): { points: SchedulePoint[] } | { error: PasteError } {
  const points: SchedulePoint[] = [];
  for (const [index, row] of text.split(/\r\n?|\n/).entries()) {
    const [dateCell, percentCell, ...extraCells] = splitCells(row);
    const isHeader = points.length === 0 && !/\d/.test(row);
    if (dateCell === undefined || isHeader) continue;

    const createRowError = (code: ErrorCode) => ({ error: { code, limit: index + 1 } });
    if (percentCell === undefined || extraCells.length > 0) return createRowError('paste_columns');
    const date = parseDateCell(dateCell);
    if (date === undefined) return createRowError('paste_date');
    const plannedPct = parsePercentCell(percentCell);
    if (plannedPct === undefined) return createRowError('paste_percent');
    if (points.some((point) => point.date === date)) return createRowError('paste_duplicate_date');
    if (points.length === MAX_SCHEDULE_POINTS) {
      return { error: { code: 'paste_too_many', limit: MAX_SCHEDULE_POINTS } };
    }
    points.push({ date, planned_pct: plannedPct });
  }
  return points.length > 0 ? { points: normalizePoints(points) } : { error: { code: 'required' } };
}
