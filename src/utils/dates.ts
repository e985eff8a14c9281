import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enUS } from 'date-fns/locale/en-US';
import { id } from 'date-fns/locale/id';
import { parseISO } from 'date-fns/parseISO';

import { getLanguage, i18n } from '@/i18n/i18n';

const MINUTE_MS = 60_000;
const locales = { en: enUS, id };

/** Reads `2027-07-01` as local midnight. `new Date(text)` would read it as UTC. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

/** The local date as `2027-07-01`. `toISOString()` would convert it to UTC. */
export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Formats a calendar date or a timestamp with a date-fns pattern: `31 Dec 2027` by default. */
export function formatDate(isoText: string, pattern = 'd MMM yyyy'): string {
  return format(parseISO(isoText), pattern, { locale: locales[getLanguage()] });
}

/** `31 Dec 2027, 09:41`, in the device's time zone. */
export function formatDateTime(timestamp: string): string {
  return formatDate(timestamp, 'd MMM yyyy, HH:mm');
}

/** `just now`, `5 minutes ago` or `3 days ago`. */
export function formatRelativeTime(timestamp: string, now = new Date()): string {
  const date = parseISO(timestamp);
  // Also covers a device clock that is behind the server's.
  if (now.getTime() - date.getTime() < MINUTE_MS) return i18n.t('time.justNow');
  return formatDistanceStrict(date, now, { addSuffix: true, locale: locales[getLanguage()] });
}
