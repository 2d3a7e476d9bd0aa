import { formatCount } from '../formatting';

const MINUTE_MS = 60_000;

/** `just now`, `2 min ago`, `3 h ago`, `2 days ago` */
export function formatSyncTime(syncedAt: number, now: number): string {
  const minutes = Math.floor((now - syncedAt) / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return 'just now';
  if (hours < 1) return `${minutes} min ago`;
  return hours < 24 ? `${hours} h ago` : `${formatCount(Math.floor(hours / 24), 'day')} ago`;
}
