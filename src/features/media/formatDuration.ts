/** `0:07` or `1:00`. A clip under one second reads `0:01`. */
export function formatDuration(durationSeconds: number): string {
  const totalSeconds = Math.max(1, Math.round(durationSeconds));
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
