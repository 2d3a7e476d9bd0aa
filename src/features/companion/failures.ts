import { describeError } from '../../domain/errors';
import { ApiError, NetworkError } from '../../services/api/client';

export const OFFLINE_MESSAGE = 'AI needs a connection';

const TIMEOUT_MESSAGE = 'The answer took too long. Retrying won’t cost extra.';

const MESSAGES_BY_CODE: Record<string, string> = {
  timeout: TIMEOUT_MESSAGE,
  upstream_failed: 'The AI couldn’t answer just now. Your allowance wasn’t used.',
  limit_reached: 'You’ve used today’s allowance.',
  guest_budget_exhausted: 'AI is busy for signed-out readers today. Sign in, or try again tomorrow.',
  rate_limited: 'That’s a lot of questions at once. Try again in a few minutes.',
  too_large: 'That’s more than the AI can read at once. Try a shorter question or selection.',
  unauthorized: 'You’ve been signed out. Sign in again, or retry without an account.',
};

export function describeFailure(error: unknown): string {
  if (error instanceof NetworkError) return error.isTimeout ? TIMEOUT_MESSAGE : OFFLINE_MESSAGE;
  return (error instanceof ApiError && MESSAGES_BY_CODE[error.code]) || describeError(error);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}
