import { create } from 'zustand';
import type { AllowanceKind } from '../domain/allowances/limits';
import { getAllowance } from './allowances';

/** Ad-free time has a reward but no limit. */
export type LimitSheetKind = AllowanceKind | 'adFree';

export interface LimitRequest {
  kind: LimitSheetKind;
  /** Continues the interrupted action, once some of the allowance is available again. */
  onGranted?: () => void;
  /** Runs before the Premium screen opens. A sheet beneath this one closes here, or it would cover that screen. */
  onUpgrade?: () => void;
}

export const useLimitSheet = create<{ request: LimitRequest | null }>(() => ({ request: null }));

export function openLimitSheet(kind: LimitSheetKind, onGranted?: () => void, onUpgrade?: () => void): void {
  useLimitSheet.setState({ request: { kind, onGranted, onUpgrade } });
}

export function closeLimitSheet(): void {
  useLimitSheet.setState({ request: null });
}

/** Runs `action` at once when some of the allowance remains, and otherwise after a reward. */
export function runWithAllowance(kind: AllowanceKind, action: () => void, onUpgrade?: () => void): void {
  if (getAllowance(kind).remaining > 0) action();
  else openLimitSheet(kind, action, onUpgrade);
}
