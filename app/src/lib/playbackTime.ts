/** Formats a time in a clip as `m:ss`. */
export function formatPlaybackTime(timeSec: number): string {
  const wholeSeconds = Math.round(timeSec);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
