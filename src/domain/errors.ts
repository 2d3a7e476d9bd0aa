/** An error whose message is written for the user. */
export class UserError extends Error {}

/** How iOS, Android, SQLite and browsers report a full disk. None of the native modules gives it a code. */
const DISK_FULL_PATTERN =
  /ENOSPC|no space left|(?:not|n[’']t) enough (?:free )?space|out of space|disk is full|SQLITE_FULL|NSCocoaErrorDomain Code=640|quota/i;

export function isDiskFullError(error: unknown): boolean {
  return DISK_FULL_PATTERN.test(String(error));
}

/** The one mapping from errors to display text. */
export function describeError(error: unknown): string {
  if (error instanceof UserError) return error.message;
  if (isDiskFullError(error)) return 'Your phone is out of storage. Free some space and try again.';
  return 'Something went wrong. Please try again.';
}
