import { z } from 'zod';
import { formatCount } from '../formatting';
import { GOAL_UNITS } from './goals';
import { GOAL_TYPES, MAX_GOAL_TARGETS } from './records';

/** The whole number in `text`, or NaN. Spaces round it and full-width digits are accepted. */
export function parseGoalTarget(text: string): number {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export const goalFormSchema = z
  .object({ type: z.enum(GOAL_TYPES), target: z.string() })
  .superRefine(({ type, target }, context) => {
    const value = parseGoalTarget(target);
    if (value >= 1 && value <= MAX_GOAL_TARGETS[type]) return;
    const message = `Enter a whole number from 1 to ${formatCount(MAX_GOAL_TARGETS[type], GOAL_UNITS[type])}.`;
    context.addIssue({ code: 'custom', path: ['target'], message });
  });

export type GoalFormValues = z.infer<typeof goalFormSchema>;
