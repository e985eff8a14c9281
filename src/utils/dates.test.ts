import { usePreferences } from '@/session/preferences';

import {
  countDaysBetween,
  formatDate,
  formatRelativeTime,
  parseCalendarDate,
  toCalendarDate,
} from './dates';

test('a calendar date is local midnight', () => {
  expect(parseCalendarDate('2027-07-01')).toEqual(new Date(2027, 6, 1));
});

test.each([0, 23])('hour %s belongs to the local date', (hour) => {
  expect(toCalendarDate(new Date(2027, 6, 1, hour))).toBe('2027-07-01');
});

test('counts days across a leap day', () => {
  expect(countDaysBetween('2028-02-28', '2028-03-01')).toBe(2);
});

test('names months in the chosen language', () => {
  usePreferences.setState({ language: 'id' });

  expect(formatDate('2027-12-31')).toBe('31 Des 2027');
});

test.each([
  ['2027-07-01T12:05:00Z', 'just now'],
  ['2027-07-01T11:59:30Z', 'just now'],
  ['2027-07-01T11:55:00Z', '5 minutes ago'],
  ['2027-06-28T12:00:00Z', '3 days ago'],
])('%s is "%s" at noon', (timestamp, expectedText) => {
  expect(formatRelativeTime(timestamp, new Date('2027-07-01T12:00:00Z'))).toBe(expectedText);
});
