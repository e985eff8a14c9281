/**
 * Returns the region's date `elapsedMs` after the server's clock read `serverNow`, an ISO datetime
 * with the region's offset. The device's own date and time zone play no part.
 */
export function calculateToday(serverNow: string, elapsedMs: number): string {
  // Reading the local time as UTC keeps it local. Indonesia has no daylight saving time.
  const localTimeMs = Date.parse(`${serverNow.slice(0, 19)}Z`);
  return new Date(localTimeMs + Math.max(elapsedMs, 0)).toISOString().slice(0, 10);
}
