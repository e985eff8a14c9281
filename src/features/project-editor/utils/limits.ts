/** The server's limits, repeated for instant feedback. */
export const MAX_LENGTHS = {
  name: 150,
  contractor: 200,
  address: 300,
  shortText: 100,
  note: 2000,
  reason: 500,
};
export const MIN_NAME_LENGTH = 3;
export const MAX_RUPIAH = 10 ** 15;
export const MAX_SCHEDULE_POINTS = 400;
export const MAX_SUPERVISOR_COUNT = 50;

export function isSupportedYear(year: number): boolean {
  return year >= 1990 && year <= 2100;
}

export function isSupportedDate(calendarDate: string): boolean {
  return isSupportedYear(Number(calendarDate.slice(0, 4)));
}
