import { create } from 'zustand';
import { UserError, describeError } from '../domain/errors';

export interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: ToastContent | null }>(() => ({ toast: null }));

/** Shows a passing message that does not interrupt; it replaces the current one. */
export function showToast(toast: ToastContent): void {
  useToastStore.setState({ toast });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

/** The handler for a failed action that has no error state of its own: `save().catch(reportError)`. */
export function reportError(error: unknown): void {
  if (!(error instanceof UserError)) console.warn(error);
  showToast({ message: describeError(error) });
}
