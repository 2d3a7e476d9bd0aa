/** The average rate of silent reading, for estimates outside the speed reader. */
export const AVERAGE_READING_WPM = 238;

const countFormat = new Intl.NumberFormat('en-GB');

/** `4,120` */
export function formatNumber(value: number): string {
  return countFormat.format(value);
}

/** `1 page`, `4,120 words` */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** `9 min`, `2 h`, `3 h 10 min` */
export function formatMinutes(minutes: number): string {
  const total = Math.round(minutes);
  const hours = Math.floor(total / 60);
  if (hours === 0) return `${total} min`;
  return total % 60 === 0 ? `${hours} h` : `${hours} h ${total % 60} min`;
}

/** The time to read `wordCount` words, and at least a minute. */
export function formatReadingTime(wordCount: number, wordsPerMinute = AVERAGE_READING_WPM): string {
  return formatMinutes(Math.max(1, wordCount / wordsPerMinute));
}

/** `3:42` */
export function formatCountdown(seconds: number): string {
  const total = Math.max(0, Math.ceil(seconds));
  return `${Math.floor(total / 60)}:${String(total % 60).padStart(2, '0')}`;
}

/** `340 KB`, `2.5 MB`, `5 GB` */
export function formatFileSize(byteCount: number): string {
  const kilobytes = byteCount / 1024;
  if (kilobytes >= 1000 * 1024) return `${Number((kilobytes / 1024 ** 2).toFixed(1))} GB`;
  return kilobytes < 1000 ? `${Math.ceil(kilobytes)} KB` : `${Number((kilobytes / 1024).toFixed(1))} MB`;
}
