import type { SlotProblem } from '@/helpers/rules/slotProblems';
import { invalid, Problem } from '../platform/problems';

/** A day that has been taken meanwhile is a 409, and one that was never to be had a 400. */
export function requireFreeDays(problem: SlotProblem | null): void {
  if (!problem) return;
  const { field, message, isTaken } = problem;
  throw isTaken ? new Problem(409, message, [{ field, message }]) : invalid([{ field, message }]);
}
